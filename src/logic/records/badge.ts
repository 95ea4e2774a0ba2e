import { BADGE_COLORS, type BadgeColor } from './enums';

const WORD = /[0-9A-Za-zÀ-ÖØ-öø-ÿ]+/g;

/** "Mercado Livre" gives "ML", and "Shopee" gives "Sh". */
export function getInitials(name: string): string {
  const [firstWord, secondWord] = name.match(WORD) ?? [];
  if (firstWord === undefined) return Array.from(name.trim())[0] ?? '';
  const secondLetter = secondWord?.charAt(0).toUpperCase() ?? firstWord.charAt(1).toLowerCase();
  return firstWord.charAt(0).toUpperCase() + secondLetter;
}

/** Searches from the end of BADGE_COLORS, because the marketplace templates use the first ones. */
export function findUnusedBadgeColor(sources: readonly { badgeColor: BadgeColor }[]): BadgeColor {
  return (
    BADGE_COLORS.findLast((color) => sources.every((source) => source.badgeColor !== color)) ??
    'teal'
  );
}
