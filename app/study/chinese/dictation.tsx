export { default } from '@/components/ChineseScreen/DictationScreen';
