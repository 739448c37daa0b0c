import type { TextStripOptions } from '@/stripBuilders/buildTextStrip';

export const TEXT_STRIP_OPTIONS: TextStripOptions = {
  text: 'Hello',
  mode: 'normal',
  font: 'sans',
  isBold: false,
  align: 'left',
  normalSize: 24,
  verticalSize: 96,
  lengthMm: 20,
};
