export default {
  signedOutTitle: 'Not signed in',
  signedOutMessage: 'Sign in to search the question bank and open exam papers.',
  signedInMessage: 'Question search and exam papers are available.',
  signOut: 'Sign out',
  signedOut: 'Signed out. Your records are still here.',
  recordsStayLocal: 'Your records stay on this phone. They are not backed up or synced.',
  counts: { questionCount: 'Mistakes', noteCount: 'Notes', materialCount: 'Materials' },
  links: {
    materials: { title: 'Material library', subtitle: 'Images, stickers and poems' },
    printHistory: { title: 'Print history', subtitle: 'Print a recent strip again' },
    settings: { title: 'Settings', subtitle: 'Language, grade, reminder and your data' },
  },
  settings: {
    language: 'Language',
    systemLanguage: 'Same as phone',
    chooseGrade: 'Choose',
    gradeDescription: 'For drills, lessons and exam papers',
    data: 'Your data',
    about: 'About',
    version: 'Version',
  },
  erasure: {
    records:
      'Mistakes: {{questionCount}}\nNotes: {{noteCount}}\nMaterials: {{materialCount}}\nTemplates: {{templateCount}}',
    dataErased: 'Everything on this phone was erased',
    accountDeleted: 'Your account was deleted',
    eraseData: {
      action: 'Erase local data',
      subtitle: 'Everything Slipwise keeps on this phone',
      title: 'Erase local data?',
      message:
        'This signs you out and erases your records, photos, progress and settings. It cannot be undone.',
    },
    deleteAccount: {
      action: 'Delete account',
      title: 'Delete your account?',
      message:
        'This deletes the account {{email}}, and your records, photos, progress and settings on this phone. It cannot be undone.',
    },
    unconfirmed: {
      action: 'Erase this phone anyway',
      title: 'Deletion was not confirmed',
      message:
        'The server did not confirm, so {{email}} may still exist. Nothing on this phone was erased. Try again later, or erase this phone now.',
    },
  },
  credits: {
    title: 'Credits and licences',
    modelWritten:
      'Meanings, phrases and starter questions were written by an AI model, which also transcribed the classical texts. No teacher has reviewed them, so check your textbook when in doubt.',
    groups: {
      content: {
        title: 'Words and lessons',
        note: 'Adapted from these sources and the Ministry of Education word lists. Lesson tables follow the textbooks of People’s Education Press, which does not endorse this app, as listed by Fusyong/textbook-parser, ieduer/yuwen-course and denghanjie/zitie.',
      },
      questions: {
        title: 'Question bank',
        note: 'The bank may include these collections, converted to one format, with markup tidied and some questions left out.',
      },
      fonts: { title: 'Fonts and icons', note: 'Some fonts are reduced to the common characters.' },
      software: { title: 'Software', note: 'The main libraries that Slipwise is built on.' },
    },
  },
};
