import type { BadgeColor } from '@/logic/records/enums';

/** Blue is a price or an action, green is profit, orange is platform fees, red is cost or loss. */
export type Accent = 'blue' | 'green' | 'orange' | 'red';

export type TextTone = Accent | 'primary' | 'secondary' | 'onButton';

export interface Palette {
  page: string;
  card: string;
  /** The background of sheets, on which cards are drawn. */
  sheet: string;
  input: string;
  /** The background of chips and tracks. */
  control: string;
  selectedSegment: string;
  separator: string;
  backdrop: string;
  button: string;
  destructiveButton: string;
  /** For shapes only: these colors fail WCAG AA as text. */
  fill: Record<Accent, string>;
  tint: Record<Accent, string>;
  text: Record<TextTone, string>;
  /** The chart line of each badge color. */
  series: Record<BadgeColor, string>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  sheet: '#F2F2F7',
  input: '#F2F2F7',
  control: '#E5E5EB',
  selectedSegment: '#FFFFFF',
  separator: '#DCDCE1',
  backdrop: 'rgba(0, 0, 0, 0.3)',
  button: '#0062CC',
  destructiveButton: '#C9251C',
  fill: { blue: '#007AFF', green: '#34C759', orange: '#FF9500', red: '#FF3B30' },
  tint: { blue: '#E0EFFF', green: '#E7F8EB', orange: '#FFF2E0', red: '#FFE7E6' },
  text: {
    primary: '#000000',
    secondary: '#636368',
    onButton: '#FFFFFF',
    blue: '#0062CC',
    green: '#1B7A35',
    orange: '#A85400',
    red: '#C9251C',
  },
  series: {
    yellow: '#B88A00',
    coral: '#E0481F',
    pink: '#D6246E',
    slate: '#3A4A5E',
    blue: '#0062CC',
    teal: '#0B7F86',
    purple: '#7C3FC4',
    brown: '#8A5F38',
  },
};

export const DARK_PALETTE: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  sheet: '#101012',
  input: '#2C2C2E',
  control: '#2C2C2E',
  selectedSegment: '#56565A',
  separator: '#38383A',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  button: '#0A6FDB',
  destructiveButton: '#C9251C',
  fill: { blue: '#0A84FF', green: '#30D158', orange: '#FF9F0A', red: '#FF453A' },
  tint: { blue: '#183350', green: '#20442B', orange: '#4E391A', red: '#4E2524' },
  text: {
    primary: '#FFFFFF',
    secondary: '#AAAAB2',
    onButton: '#FFFFFF',
    blue: '#66B0FF',
    green: '#30D158',
    orange: '#FF9F0A',
    red: '#FF7169',
  },
  series: {
    yellow: '#FFD60A',
    coral: '#FF7A50',
    pink: '#FF6BA5',
    slate: '#A3B4CA',
    blue: '#409CFF',
    teal: '#40C8D0',
    purple: '#BF8BFA',
    brown: '#C79A70',
  },
};

/** The same in light and dark, so that a platform keeps its identity. */
export const BADGE_PALETTE: Record<BadgeColor, { background: string; text: string }> = {
  yellow: { background: '#FFD60A', text: '#1C1C1E' },
  coral: { background: '#CF4018', text: '#FFFFFF' },
  pink: { background: '#D0216A', text: '#FFFFFF' },
  slate: { background: '#44566C', text: '#FFFFFF' },
  blue: { background: '#0062CC', text: '#FFFFFF' },
  teal: { background: '#0B7A81', text: '#FFFFFF' },
  purple: { background: '#7C3FC4', text: '#FFFFFF' },
  brown: { background: '#8A5F38', text: '#FFFFFF' },
};
