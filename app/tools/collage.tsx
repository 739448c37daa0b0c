export { default } from '@/components/CollageScreen/CollageScreen';
