import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { FieldError } from '@/logic/fieldErrors';
import { parsePrice } from '@/logic/money/parseField';

import { useLocalizer } from './appContext';
import { useSettings } from './useSettings';

export interface TypedPrice {
  text: string;
  /** Null while `text` is empty or invalid. */
  price: number | null;
  error: FieldError | undefined;
  setText: (text: string) => void;
  setPrice: (price: number) => void;
}

/** The state of an optional price field. The route's `price` parameter, in cents, prefills it. */
export function useTypedPrice(): TypedPrice {
  const { decimalMark, formatAmount } = useLocalizer();
  const { currency } = useSettings();
  const initialPrice = Number(useLocalSearchParams<{ price?: string }>().price);
  const [text, setText] = useState(
    Number.isSafeInteger(initialPrice) && initialPrice > 0
      ? formatAmount(initialPrice, currency)
      : '',
  );
  const parsed = parsePrice(text, currency, decimalMark);
  return {
    text,
    price: parsed.ok ? parsed.value : null,
    error: parsed.ok || parsed.error.code === 'required' ? undefined : parsed.error,
    setText,
    setPrice: (price) => setText(formatAmount(price, currency)),
  };
}
