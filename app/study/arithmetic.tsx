export { default } from '@/components/ArithmeticScreen/ArithmeticScreen';
