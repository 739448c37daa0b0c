export { default } from '@/components/EnglishScreen/EnglishScreen';
