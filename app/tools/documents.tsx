export { default } from '@/components/DocumentsScreen/DocumentsScreen';
