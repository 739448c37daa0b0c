import { StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  accent: '#FF6F61',
  action: '#D63F2F',
  actionText: '#B93225',
  actionSurface: '#FFE9E6',
  success: '#6A9F35',
  successText: '#47741E',
  successSurface: '#E8F2DD',
  headingText: '#131316',
  bodyText: '#333333',
  secondaryText: '#666666',
  /** Secondary text drawn directly on the backdrop, where `secondaryText` is under 4.5:1. */
  backdropText: '#4D4D4D',
  inverseText: '#FFFFFF',
  border: '#E4E4E7',
  controlBorder: '#8E8E96',
  surface: '#FFFFFF',
  mutedSurface: '#F3F3F5',
  card: 'rgba(255, 255, 255, 0.9)',
  scrim: 'rgba(19, 19, 22, 0.5)',
  viewfinder: '#131316',
  backdropSky: '#F3F3FB',
  backdropCoral: '#FFDED7',
  backdropMint: '#D9E7C6',
  backdropLeaf: '#C8E0A2',
} as const;

/** Pairs of a text colour and the surface on which it keeps a contrast of 4.5:1. */
export const tones = {
  coral: { text: colors.actionText, surface: colors.actionSurface },
  green: { text: colors.successText, surface: colors.successSurface },
  blue: { text: '#2B6399', surface: '#E3EEF9' },
  amber: { text: '#8F5E00', surface: '#FFF1D6' },
  violet: { text: '#6548A3', surface: '#EEE8F8' },
  gray: { text: colors.secondaryText, surface: colors.mutedSurface },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { tag: 5, field: 8, button: 10, card: 12, sheet: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const shadows = {
  card: '0 1px 3px rgba(19, 19, 22, 0.06)',
  action: '0 3px 8px rgba(255, 111, 97, 0.4)',
  floating: '0 4px 14px rgba(19, 19, 22, 0.18)',
} as const;

export const typography = {
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', color: colors.headingText },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600', color: colors.headingText },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600', color: colors.headingText },
  body: { fontSize: 16, lineHeight: 23, color: colors.bodyText },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600', color: colors.bodyText },
  secondary: { fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600', color: colors.secondaryText },
} as const satisfies Record<string, TextStyle>;

/** Flexbox arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  /** The margins and gaps of a screen's content, also for the content container of a list. */
  screenContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
  /** Bottom padding that lets the last row scroll clear of a `FloatingAction`. */
  floatingActionInset: { paddingBottom: 88 },
});
