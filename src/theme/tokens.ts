export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 8, control: 9, card: 12, sheet: 16, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  settingRow: 48,
  button: 52,
  fieldRow: 60,
  badge: 28,
  proportionBar: 14,
  contentMaxWidth: 640,
} as const;

export const typography = {
  result: { fontSize: 46, lineHeight: 54, fontWeight: '800' },
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  field: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const;

/** Centers content in a column on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: size.contentMaxWidth,
  alignSelf: 'center',
} as const;

export type Spacing = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
