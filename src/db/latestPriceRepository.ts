import {
  and,
  eq,
  gt,
  isNotNull,
  isNull,
  lte,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { SavedPrice } from '@/logic/marginCheck/checkPrice';
import type { FeeSource } from '@/logic/records/feeSource';

import type { Database, Session } from './database';
import { isNotDeleted } from './recordSql';
import { calculations, sourceSnapshots } from './schema';

/** Index entries per read, extended to the end of the last product. */
export const PRICE_PAGE_SIZE = 1000;

const { productKey, createdAt, sourceId } = calculations;

const SAVED_PRICE_FIELDS: Record<keyof SavedPrice, SQLWrapper> = {
  id: calculations.id,
  productName: calculations.productName,
  createdAt,
  resultPrice: calculations.resultPrice,
  profit: calculations.profit,
  netMarginPct: calculations.netMarginPct,
  currency: calculations.currency,
  productCost: calculations.productCost,
  foreignCost: sql`json(${calculations.foreignCost})`,
  units: calculations.units,
  packagingCost: calculations.packagingCost,
  weightGrams: calculations.weightGrams,
  shippingCost: calculations.shippingCost,
  otherCosts: calculations.otherCosts,
  adsPct: calculations.adsPct,
  affiliatePct: calculations.affiliatePct,
  target: sql`json_object('kind', ${calculations.targetKind}, 'value', ${calculations.targetValue})`,
  rounding: calculations.rounding,
};

/** Reads a page as one JSON value, which is faster than transferring and mapping each column. */
async function selectSavedPrices(session: Session, where: SQL | undefined): Promise<SavedPrice[]> {
  const properties = Object.entries(SAVED_PRICE_FIELDS).map(
    ([key, value]) => sql`${key}, ${value}`,
  );
  const [row] = await session
    .select({ json: sql<string>`json_group_array(json_object(${sql.join(properties, sql`, `)}))` })
    .from(calculations)
    .where(where);
  return JSON.parse(row?.json ?? '[]') as SavedPrice[];
}

/** Returns the product key that ends a page of `scope`, or undefined on the last page. */
async function selectPageEnd(session: Session, scope: SQL | undefined) {
  const [row] = await session
    .select({ productKey })
    .from(calculations)
    .where(scope)
    .orderBy(productKey)
    .limit(1)
    .offset(PRICE_PAGE_SIZE - 1);
  return row?.productKey;
}

/** A comparison tries a price out, so it counts only for a product with no price of its own. */
function isLatestPrice(source: FeeSource, scope: SQL | undefined): SQL {
  // "No platform" is the only source that has prices in several currencies.
  const group = source.id === null ? sql`${productKey}, ${calculations.currency}` : productKey;
  return sql`(${productKey}, ${createdAt}) in (
    select ${productKey}, coalesce(
      max(${createdAt}) filter (where ${calculations.comparisonGroupId} is null),
      max(${createdAt})
    )
    from ${calculations} where ${scope} group by ${group}
  )`;
}

function hasOtherSnapshot({ snapshot }: FeeSource): SQL {
  return sql`${calculations.snapshotId} is not (
    select ${sourceSnapshots.id} from ${sourceSnapshots}
    where ${sourceSnapshots.json} = ${JSON.stringify(snapshot)}
  )`;
}

/**
 * Passes the latest price of each product on `source` to `onPage`, except prices that cannot have
 * changed: saved with the same fees and no foreign cost. Other reads run between two pages.
 */
export async function scanLatestPrices(
  database: Database,
  source: FeeSource,
  onPage: (prices: SavedPrice[]) => void,
  signal?: AbortSignal,
): Promise<void> {
  const isOnSource = and(
    isNotDeleted(calculations),
    source.id === null ? isNull(sourceId) : eq(sourceId, source.id),
  );
  const canHaveChanged = or(hasOtherSnapshot(source), isNotNull(calculations.foreignCost));

  async function selectPage(session: Session, afterKey: string | undefined) {
    const scope = and(isOnSource, afterKey === undefined ? undefined : gt(productKey, afterKey));
    const endKey = await selectPageEnd(session, scope);
    const pageScope = and(scope, endKey === undefined ? undefined : lte(productKey, endKey));
    const where = and(isOnSource, isLatestPrice(source, pageScope), canHaveChanged);
    return { endKey, prices: await selectSavedPrices(session, where) };
  }

  let cursor: string | undefined;
  while (!signal?.aborted) {
    const { endKey, prices } = await database.read((session) => selectPage(session, cursor));
    onPage(prices);
    if (endKey === undefined) return;
    cursor = endKey;
  }
}

export function countSavedPrices(database: Database): Promise<number> {
  return database.read((session) => session.$count(calculations, isNotDeleted(calculations)));
}
