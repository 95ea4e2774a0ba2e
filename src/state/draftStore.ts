import { useEffect } from 'react';
import { create } from 'zustand';

import {
  pickStoredValue,
  upsertStoredValue,
  type StoredValue,
  type StoredValuesByKey,
} from '@/db/storedValueRepository';
import { EMPTY_DRAFT, type CalculatorDraft } from '@/logic/calculator/draft';
import type { SaleCurrency } from '@/logic/money/currency';
import { reportError } from '@/services/crashReporter';

import { useDatabase, useServices } from './appContext';
import { useSettings } from './useSettings';

/** One draft per currency, so that an amount typed in one is never read as another. */
type DraftsByCurrency = Partial<Record<SaleCurrency, CalculatorDraft>>;

const DRAFTS_VALUE: StoredValue<DraftsByCurrency> = { key: 'calculatorDrafts', defaultValue: {} };
const SAVE_DEBOUNCE_MS = 200;

const useDraftStore = create<DraftsByCurrency>(() => ({}));

export function restoreDrafts(storedValues: StoredValuesByKey): void {
  useDraftStore.setState(pickStoredValue(storedValues, DRAFTS_VALUE), true);
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}

export function updateDraft(currency: SaleCurrency, changes: Partial<CalculatorDraft>): void {
  useDraftStore.setState((drafts) => ({
    [currency]: { ...EMPTY_DRAFT, ...drafts[currency], ...changes },
  }));
}

/** For event handlers. Rendering uses `useDraftSelector`. */
export function getDraft(currency: SaleCurrency): CalculatorDraft {
  return useDraftStore.getState()[currency] ?? EMPTY_DRAFT;
}

/** Re-renders only when the result of `selector` changes. */
export function useDraftSelector<Value>(selector: (draft: CalculatorDraft) => Value): Value {
  const { currency } = useSettings();
  return useDraftStore((drafts) => selector(drafts[currency] ?? EMPTY_DRAFT));
}

/** Subscribes to one property, so that a keystroke re-renders only its own field. */
export function useDraftProperty<Name extends keyof CalculatorDraft>(
  name: Name,
): [CalculatorDraft[Name], (value: CalculatorDraft[Name]) => void] {
  const { currency } = useSettings();
  const value = useDraftSelector((draft) => draft[name]);
  return [value, (newValue) => updateDraft(currency, { [name]: newValue })];
}

export function useDraftPersistence(): void {
  const database = useDatabase();
  const { crashReporter } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return useDraftStore.subscribe((drafts) => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        // Screens read drafts from this store, so the write invalidates no query.
        database
          .write({ tables: [] }, (session) => upsertStoredValue(session, DRAFTS_VALUE, drafts))
          .catch((error: unknown) => reportError(crashReporter, 'databaseWrite', error));
      }, SAVE_DEBOUNCE_MS);
    });
  }, [database, crashReporter]);
}
