export { default } from '@/components/ChineseScreen/ClassicalTextScreen';
