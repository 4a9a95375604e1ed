import type { TextStyle } from 'react-native';

export const palette = {
  navy: '#1B3B6F',
  navyDeep: '#142D52',
  navyTint: '#EEF3F9',
  onNavy: '#FFFFFF',
  onNavyQuiet: '#C5D3E8',
  cyan: '#00A8E8',
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  line: '#E2E8F0',
  fieldLine: '#8494AB',
  text: '#0F172A',
  quiet: '#55677F',
  action: '#0077A5',
  actionTint: '#EDF9FD',
  good: '#008068',
  goodTint: '#EAFBF7',
  caution: '#8A5200',
  cautionTint: '#FEF5DC',
  bad: '#DA0000',
  badTint: '#FFF1F1',
  scrim: 'rgba(15, 23, 42, 0.5)',
} as const;

export const tones = {
  neutral: { ink: palette.navy, tint: palette.navyTint },
  action: { ink: palette.action, tint: palette.actionTint },
  good: { ink: palette.good, tint: palette.goodTint },
  caution: { ink: palette.caution, tint: palette.cautionTint },
  bad: { ink: palette.bad, tint: palette.badTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { control: 12, card: 16, round: 999 } as const;
export const TOUCH_SIZE = 48;
/** A title stays on screen, so large text enlarges it less, as it does the platforms' own. */
export const TITLE_MAX_SCALE = 1.3;
export const widths = { rail: 248, form: 720, content: 960, wideFrom: 1024, crampedBelow: 260 } as const;
export const lift = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.22)',
} as const;

export const typeScale = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4, color: palette.text },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', color: palette.navy },
  aloud: { fontSize: 22, lineHeight: 32, fontWeight: '500', color: palette.text },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: palette.text },
  body: { fontSize: 16, lineHeight: 23, color: palette.text },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', color: palette.text },
  small: { fontSize: 14, lineHeight: 20, color: palette.quiet },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700', color: palette.quiet },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: palette.quiet,
  },
} as const satisfies Record<string, TextStyle>;
