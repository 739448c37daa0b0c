export * from './wordProgress';
export * from './wrongQuestions';
