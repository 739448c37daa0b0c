export * from './wrongQuestions';
