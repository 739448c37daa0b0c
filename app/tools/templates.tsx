export { default } from '@/components/TemplateGalleryScreen/TemplateGalleryScreen';
