export { default } from '@/components/ToolsScreen/ToolsScreen';
