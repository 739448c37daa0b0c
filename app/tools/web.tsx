export { default } from '@/components/WebPageScreen/WebPageScreen';
