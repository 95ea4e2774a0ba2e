// Shared by the form parsers and the record schemas. Amounts are in cents.

export const MAX_AMOUNT = 1_000_000_000;
/** Above any price that valid inputs can produce, and below Number.MAX_SAFE_INTEGER. */
export const MAX_PRICE = 4_000_000_000_000_000;
export const MAX_PCT = 100;
export const MAX_MARKUP_PCT = 1000;
export const MAX_IMPORT_CHARGES_PCT = 1000;
export const MAX_EXCHANGE_RATE = 1_000_000;
export const MAX_UNITS = 1000;
export const MAX_WEIGHT_GRAMS = 10_000_000;
export const MAX_BOX_SIDE_MILLIMETERS = 3900;

export const MAX_PRODUCT_NAME_LENGTH = 80;
export const MAX_SOURCE_NAME_LENGTH = 40;
export const MAX_COST_LINE_LABEL_LENGTH = 30;

export const MAX_COST_LINES = 20;
export const MAX_FEE_BANDS = 20;
export const MAX_SHIPPING_ROWS = 60;
export const MAX_SHIPPING_COLUMNS = 12;

export const MIN_COMPARED_SOURCES = 2;
export const MAX_COMPARED_SOURCES = 6;
