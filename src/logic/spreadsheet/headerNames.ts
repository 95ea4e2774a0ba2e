// All words are folded: lower case and without accents.

export const PRODUCT_FIELDS = [
  'productName',
  'productCost',
  'packagingCost',
  'weightGrams',
  'marginPct',
  'price',
] as const;

export type ProductField = (typeof PRODUCT_FIELDS)[number];

/**
 * The names of each field in tiers, best first. A name has no IGNORED_WORDS, and its word order is
 * free. Any other word makes a different column: "shipping cost" is not "cost".
 */
export const HEADER_NAMES: Record<ProductField, string[][]> = {
  productName: [
    ['product name', 'nome produto', 'nombre producto'],
    ['name', 'nome', 'nombre'],
    ['product', 'products', 'produto', 'produtos', 'producto', 'productos'],
    ['title', 'listing title', 'titulo', 'titulo anuncio', 'anuncio', 'titulo publicacion'],
    ['description', 'descricao', 'descripcion'],
    ['item', 'artigo', 'articulo', 'mercadoria'],
  ],
  productCost: [
    ['unit cost', 'custo unitario', 'custo unit', 'costo unitario', 'coste unitario'],
    ['cost', 'costs', 'custo', 'custos', 'costo', 'costos', 'coste'],
    ['cost price', 'preco custo', 'valor custo', 'precio costo', 'precio coste', 'cogs', 'cmv'],
    ['purchase price', 'buy price', 'preco compra', 'valor compra', 'precio compra'],
    ['purchase cost', 'cost goods', 'custo compra', 'custo aquisicao', 'costo compra'],
    ['average cost', 'custo medio', 'costo promedio', 'valor pago'],
  ],
  packagingCost: [
    ['packaging cost', 'packing cost', 'custo embalagem', 'valor embalagem', 'preco embalagem'],
    ['costo embalaje', 'coste embalaje', 'costo empaque', 'costo envase'],
    ['packaging', 'packing', 'embalagem', 'embalagens', 'embalaje', 'empaque', 'envase'],
  ],
  weightGrams: [
    ['gross weight', 'shipping weight', 'billed weight', 'peso bruto', 'peso envio'],
    ['weight', 'peso'],
    ['net weight', 'peso liquido', 'peso neto'],
  ],
  marginPct: [
    ['target margin', 'desired margin', 'margem desejada', 'margem alvo', 'meta margem'],
    ['margen deseado', 'margen objetivo', 'margem lucro desejada'],
    ['margin', 'margem', 'margen'],
    ['profit margin', 'margem lucro', 'margen ganancia', 'margen beneficio', 'margen utilidad'],
  ],
  price: [
    ['current price', 'preco atual', 'precio actual'],
    ['selling price', 'sale price', 'sales price', 'preco venda', 'valor venda', 'precio venta'],
    ['price', 'preco', 'precio', 'retail price', 'venda', 'venta', 'pvp'],
  ],
};

/** A header can add these words to a name: "product weight" is "weight". */
export const QUALIFIER_WORDS = [
  ...['product', 'produto', 'producto', 'item', 'articulo', 'mercadoria'],
  ...['unit', 'un', 'unitario', 'unidade', 'unidad'],
  ...['current', 'atual', 'actual'],
];

export const WEIGHT_UNIT_WORDS = {
  kg: ['kg', 'kgs', 'kilos', 'quilos', 'kilograms', 'quilogramas', 'kilogramos'],
  g: ['g', 'gr', 'grs', 'grams', 'gramas', 'gramos'],
};

export const IGNORED_WORDS = [
  ...['of', 'the', 'per', 'in', 'de', 'do', 'da', 'del', 'la', 'por', 'em', 'en'],
  ...['pct', 'percent', 'reais'],
  ...WEIGHT_UNIT_WORDS.kg,
  ...WEIGHT_UNIT_WORDS.g,
];
