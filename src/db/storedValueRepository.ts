import { eq } from 'drizzle-orm';

import type { Database, Session } from './database';
import { storedValues } from './schema';

/** Declares one device-local JSON value. A released `key` and its shape change only by migration. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
}

export type StoredValuesByKey = Record<string, unknown>;

export async function selectStoredValue<Value>(
  session: Session,
  { key, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const [row] = await session.select().from(storedValues).where(eq(storedValues.key, key));
  return row ? (JSON.parse(row.json) as Value) : defaultValue;
}

export async function upsertStoredValue<Value>(
  session: Session,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  await session
    .insert(storedValues)
    .values({ key, json })
    .onConflictDoUpdate({ target: storedValues.key, set: { json } });
}

export async function loadStoredValues(database: Database): Promise<StoredValuesByKey> {
  const rows = await database.read((session) => session.select().from(storedValues));
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

export function pickStoredValue<Value>(
  values: StoredValuesByKey,
  { key, defaultValue }: StoredValue<Value>,
): Value {
  return key in values ? (values[key] as Value) : defaultValue;
}

export function saveStoredValue<Value>(
  database: Database,
  definition: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return database.write({ tables: ['storedValues'] }, (session) =>
    upsertStoredValue(session, definition, value),
  );
}
