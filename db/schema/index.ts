export * from './materials';
export * from './notes';
export * from './reviewLogs';
export * from './wordProgress';
export * from './wrongQuestions';
