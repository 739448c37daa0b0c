import type { Tone } from '@/components/ui/theme';
import type { Subject } from '@/types/curriculum';

export const SUBJECT_TONES: Record<Subject, Tone> = {
  math: 'coral',
  chinese: 'amber',
  english: 'violet',
  physics: 'blue',
  chemistry: 'green',
  biology: 'green',
  history: 'amber',
  geography: 'blue',
  politics: 'violet',
};
