export * from './materials';
export * from './notes';
export * from './reviewLogs';
export * from './printJobs';
export * from './wordProgress';
export * from './wrongQuestions';
