export { default } from '@/components/PapersScreen/PapersScreen';
