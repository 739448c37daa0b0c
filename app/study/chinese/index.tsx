export { default } from '@/components/ChineseScreen/ChineseScreen';
