// Separate from the schemas, so that screens can import these values without loading zod.

export const LANGUAGES = ['pt-BR', 'es', 'en'] as const;
export const ROUNDINGS = ['none', '.90', '.99', 'whole'] as const;
export const TARGET_KINDS = ['margin', 'markup', 'profit'] as const;
export const COST_LINE_KINDS = ['fixed', 'pctOfPrice', 'pctOfCost'] as const;
export const SOURCE_TYPES = ['platform', 'custom', 'none'] as const;
export const MARKETPLACE_IDS = [
  'mercadoLivre',
  'shopee',
  'tiktokShop',
  'amazon',
  'magalu',
] as const;
export const BADGE_COLORS = [
  'yellow',
  'coral',
  'pink',
  'slate',
  'blue',
  'brown',
  'purple',
  'teal',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Rounding = (typeof ROUNDINGS)[number];
export type TargetKind = (typeof TARGET_KINDS)[number];
export type CostLineKind = (typeof COST_LINE_KINDS)[number];
export type MarketplaceId = (typeof MARKETPLACE_IDS)[number];
export type BadgeColor = (typeof BADGE_COLORS)[number];
