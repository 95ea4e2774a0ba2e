import { desc, sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SaleCurrency } from '@/logic/money/currency';
import type { RecordKind } from '@/logic/records/apiLimits';
import type { ForeignCost, OverweightPlatform, SourceSnapshot } from '@/logic/records/calculation';
import type { CostLine } from '@/logic/records/costStructure';
import type { BadgeColor, MarketplaceId, Rounding, TargetKind } from '@/logic/records/enums';
import type { FeeSchedule } from '@/logic/records/platformProfile';

const recordColumns = {
  id: text('id').primaryKey(),
  currency: text('currency').$type<SaleCurrency>().notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** Set by a local write, and cleared once the server has acknowledged that write. */
  unsent: integer('unsent', { mode: 'boolean' }).notNull(),
};

const sourceColumns = {
  name: text('name').notNull(),
  badgeColor: text('badge_color').$type<BadgeColor>().notNull(),
};

export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  ...sourceColumns,
  fees: text('fees', { mode: 'json' }).$type<FeeSchedule>().notNull(),
  marketplaceId: text('marketplace_id').$type<MarketplaceId>(),
  feesCheckedAt: integer('fees_checked_at').notNull(),
});

export const structures = sqliteTable('structures', {
  ...recordColumns,
  ...sourceColumns,
  lines: text('lines', { mode: 'json' }).$type<CostLine[]>().notNull(),
});

/** Immutable and shared: a shipping table is about 2 KB, and thousands of rows use the same one. */
export const sourceSnapshots = sqliteTable('source_snapshots', {
  id: integer('id').primaryKey(),
  json: text('json').notNull().unique(),
});

export const calculations = sqliteTable(
  'calculations',
  {
    ...recordColumns,
    productName: text('product_name').notNull(),
    /** `foldText(productName)`, because SQLite's LIKE does not fold accents. */
    productKey: text('product_key').notNull(),
    productCost: integer('product_cost').notNull(),
    foreignCost: text('foreign_cost', { mode: 'json' }).$type<ForeignCost>(),
    units: integer('units').notNull(),
    packagingCost: integer('packaging_cost').notNull(),
    weightGrams: integer('weight_grams'),
    shippingCost: integer('shipping_cost').notNull(),
    otherCosts: integer('other_costs').notNull(),
    adsPct: real('ads_pct').notNull(),
    affiliatePct: real('affiliate_pct').notNull(),
    targetKind: text('target_kind').$type<TargetKind>().notNull(),
    targetValue: real('target_value').notNull(),
    rounding: text('rounding').$type<Rounding>().notNull(),
    sourceType: text('source_type').$type<SourceSnapshot['type']>().notNull(),
    sourceId: text('source_id'),
    snapshotId: integer('snapshot_id')
      .notNull()
      .references(() => sourceSnapshots.id),
    suggestedPrice: integer('suggested_price'),
    manualPrice: integer('manual_price'),
    resultPrice: integer('result_price').notNull(),
    profit: integer('profit').notNull(),
    netMarginPct: real('net_margin_pct').notNull(),
    comparisonGroupId: text('comparison_group_id'),
    overweightPlatforms: text('overweight_platforms', { mode: 'json' }).$type<
      OverweightPlatform[]
    >(),
  },
  (table) => [
    // Read backward, this is History's order: newest first, then by name.
    index('calculations_by_date')
      .on(table.createdAt, desc(table.productKey), table.sourceId, table.comparisonGroupId)
      .where(sql`deleted = 0`),
    index('calculations_by_product')
      .on(table.productKey, table.createdAt, table.sourceId, table.comparisonGroupId)
      .where(sql`deleted = 0`),
    index('calculations_by_source')
      .on(table.sourceId, table.productKey, table.createdAt, table.comparisonGroupId)
      .where(sql`deleted = 0`),
    index('calculations_by_comparison')
      .on(table.comparisonGroupId)
      .where(sql`comparison_group_id is not null`),
    index('calculations_by_snapshot').on(table.snapshotId),
    index('calculations_unsent')
      .on(table.id)
      .where(sql`unsent = 1`),
    index('calculations_deleted')
      .on(table.updatedAt)
      .where(sql`deleted = 1`),
  ],
);

/** What remains of a deleted record after the purge. A restored server is sent these again. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    kind: text('kind').$type<RecordKind>().notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** Device-local values that do not sync, such as settings and caches. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
