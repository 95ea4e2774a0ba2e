export type PremiumServices = Record<never, never>;
