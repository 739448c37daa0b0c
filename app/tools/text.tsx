export { default } from '@/components/TextPrintScreen/TextPrintScreen';
