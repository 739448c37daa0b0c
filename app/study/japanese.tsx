export { default } from '@/components/JapaneseScreen/JapaneseScreen';
