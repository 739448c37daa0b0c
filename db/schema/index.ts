export * from './materials';
export * from './notes';
export * from './printJobs';
export * from './reviewLogs';
export * from './templates';
export * from './wordProgress';
export * from './wrongQuestions';
