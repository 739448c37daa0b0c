export { default } from '@/components/ScannerScreen/ScannerScreen';
