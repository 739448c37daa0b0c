export { default } from '@/components/StudyScreen/StudyScreen';
