interface AmazonCategoryFees {
  commissionPct: number;
  /** Replaces the published minimum commission. */
  minCommission?: number;
  /**
   * A lower rate on the part of the price above a threshold. It equals that rate on the whole
   * price plus a fixed amount.
   */
  upperBand?: { minPrice: number; commissionPct: number; fixedFee: number };
}

const CATEGORY_FEES = {
  other: { commissionPct: 15 },
  foodAndDrink: { commissionPct: 10, minCommission: 100 },
  tires: { commissionPct: 10, minCommission: 100 },
  tvAndAudio: { commissionPct: 10 },
  largeAppliances: { commissionPct: 11, minCommission: 100 },
  alcoholicDrinks: { commissionPct: 11, minCommission: 100 },
  phones: { commissionPct: 11 },
  cameras: { commissionPct: 11 },
  videoGames: { commissionPct: 11 },
  tools: { commissionPct: 11 },
  health: { commissionPct: 12, minCommission: 100 },
  industry: { commissionPct: 12 },
  baby: { commissionPct: 12 },
  pets: { commissionPct: 12 },
  personalCareAppliances: { commissionPct: 12 },
  kitchen: { commissionPct: 12 },
  garden: { commissionPct: 12 },
  toys: { commissionPct: 12 },
  computers: { commissionPct: 12 },
  carParts: { commissionPct: 12 },
  home: { commissionPct: 12 },
  sports: { commissionPct: 12 },
  musicalInstruments: { commissionPct: 12 },
  portableElectronics: { commissionPct: 13 },
  beauty: { commissionPct: 13 },
  stationery: { commissionPct: 13 },
  watches: { commissionPct: 13 },
  luxuryBeauty: { commissionPct: 14 },
  luggage: { commissionPct: 14 },
  clothing: { commissionPct: 14 },
  shoesAndBags: { commissionPct: 14 },
  jewelry: { commissionPct: 14 },
  media: { commissionPct: 15 },
  furniture: {
    commissionPct: 15,
    upperBand: { minPrice: 20_001, commissionPct: 10, fixedFee: 1000 },
  },
  electronicsAccessories: {
    commissionPct: 15,
    upperBand: { minPrice: 10_001, commissionPct: 10, fixedFee: 500 },
  },
};

export type AmazonCategory = keyof typeof CATEGORY_FEES;

export const AMAZON_CATEGORY_FEES: Record<AmazonCategory, AmazonCategoryFees> = CATEGORY_FEES;

export const AMAZON_CATEGORIES = Object.keys(CATEGORY_FEES) as AmazonCategory[];
