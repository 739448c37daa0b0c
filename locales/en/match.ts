export default {
  matchScore: '{{percentage}}% match',
  similarScore: '{{percentage}}% similar',
  differentNumbers: 'Different numbers',
  hasFigure: 'With figure',
  showAnswer: 'Show answer',
  hideAnswer: 'Hide answer',
  showMore_one: '{{count}} more similar question',
  showMore_other: '{{count}} more similar questions',
  searching: 'Searching the question bank…',
  signedOut: 'Sign in to find a clean copy and its answer.',
  noMatch: 'No match in the question bank. Check the text, or keep your own version.',
  confirm: {
    title: 'The numbers differ',
    message:
      'This question has other numbers than yours, so its answer may not fit. Replace your question with it?',
    action: 'Use this question',
  },
};
