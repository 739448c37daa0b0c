export type SourceType =
  | 'paper'
  | 'drill'
  | 'chinese'
  | 'english'
  | 'japanese'
  | 'mistake'
  | 'note'
  | 'image'
  | 'text'
  | 'document'
  | 'template'
  | 'web'
  | 'scanner'
  | 'material';

export const DENSITIES = [1, 2, 3] as const;
export type Density = (typeof DENSITIES)[number];

export const MAX_COPY_COUNT = 9;
