export default {
  practice: 'Practice',
  papers: 'Exam Papers',
  papersSummary: 'By grade, subject and term',
  answers: 'Answers',
  answersHint: 'Printed at the end, after a tear line',
  printFormat: 'Print as',
  tooLong: 'Shorten this to {{maxLength}} characters or fewer.',
};
