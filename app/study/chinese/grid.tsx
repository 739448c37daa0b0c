export { default } from '@/components/ChineseScreen/GridPracticeScreen';
