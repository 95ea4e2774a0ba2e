import type { SaleInputs } from '@/logic/records/calculation';
import type { MarketplaceId } from '@/logic/records/enums';

export interface SampleProduct {
  name: string;
  /** The cost a year ago, in cents of `foreignCurrency` if set, else of BRL. */
  cost: number;
  foreignCurrency?: 'USD' | 'CNY';
  weightGrams: number;
  marketplaceIds: readonly MarketplaceId[];
  entryCount: number;
  /** Days between the newest entry and today. */
  idleDays: number;
  inputs?: Partial<SaleInputs>;
}

type ProductRow = [
  name: string,
  cost: number,
  weightGrams: number,
  marketplaceIds: readonly MarketplaceId[],
  entryCount: number,
  idleDays: number,
  options?: Pick<SampleProduct, 'foreignCurrency' | 'inputs'>,
];

const MAIN = ['mercadoLivre', 'shopee'] as const;
const SOCIAL = ['shopee', 'tiktokShop'] as const;
const HOME = ['mercadoLivre', 'magalu', 'amazon'] as const;
const GADGETS = ['mercadoLivre', 'shopee', 'tiktokShop'] as const;

const PRODUCT_ROWS: ProductRow[] = [
  ['Garrafa térmica inox 750 ml', 2890, 420, GADGETS, 14, 0],
  ['Fone Bluetooth com estojo', 520, 160, GADGETS, 11, 1, { foreignCurrency: 'USD' }],
  ['Relógio digital esportivo', 2600, 140, SOCIAL, 9, 2, { foreignCurrency: 'CNY' }],
  ['Kit 3 camisetas de algodão', 1450, 560, MAIN, 7, 4, { inputs: { units: 3 } }],
  ['Luminária de mesa LED articulada', 4200, 900, HOME, 8, 6],
  ['Sérum facial vitamina C 30 ml', 1380, 110, SOCIAL, 6, 9, { inputs: { affiliatePct: 10 } }],
  ['Tapete de yoga antiderrapante', 3650, 1300, MAIN, 1, 12],
  ['Mochila para notebook 15,6"', 5900, 780, HOME, 7, 17, { inputs: { adsPct: 5 } }],
  ['Kit 6 pares de meias esportivas', 290, 260, SOCIAL, 5, 23, { inputs: { units: 6 } }],
  ['Cafeteira prensa francesa 600 ml', 3120, 650, HOME, 6, 31],
  ['Capinha transparente anti-impacto', 450, 60, SOCIAL, 4, 38, { foreignCurrency: 'CNY' }],
  ['Organizador de gavetas, 8 peças', 1990, 480, MAIN, 3, 47],
  ['Ring light 26 cm com tripé', 690, 950, GADGETS, 5, 58, { foreignCurrency: 'USD' }],
  ['Comedouro elevado para gatos', 2450, 720, MAIN, 2, 66],
  ['Jogo de lençol casal 400 fios', 6800, 1500, ['mercadoLivre'], 4, 92],
  ['Panela de ferro fundido 24 cm', 8900, 3200, ['mercadoLivre', 'amazon'], 4, 110],
  ['Teclado mecânico compacto', 1450, 700, MAIN, 4, 145, { foreignCurrency: 'USD' }],
  ['Umidificador de ar ultrassônico', 4400, 520, ['shopee'], 3, 160],
  ['Caneca de cerâmica artesanal', 1600, 450, ['shopee'], 2, 185],
  ['Jogo de facas com cepo', 7200, 1800, ['magalu'], 3, 215],
];

export const SAMPLE_PRODUCTS: readonly SampleProduct[] = PRODUCT_ROWS.map(
  ([name, cost, weightGrams, marketplaceIds, entryCount, idleDays, options]) => ({
    name,
    cost,
    weightGrams,
    marketplaceIds,
    entryCount,
    idleDays,
    ...options,
  }),
);
