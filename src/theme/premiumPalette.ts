import { DARK_PALETTE, type Palette } from './palette';

/** Cards that advertise Premium use the navy of the app icon in both color schemes. */
export const PREMIUM_PALETTE: Palette = {
  ...DARK_PALETTE,
  card: '#0B2A5B',
  separator: '#34528A',
  tint: { ...DARK_PALETTE.tint, blue: '#1B4486' },
  text: { ...DARK_PALETTE.text, secondary: '#C3D2EC', blue: '#A8D1FF' },
};
