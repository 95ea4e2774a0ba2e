import { useState } from 'react';

import type { PriceEntry } from '@/logic/catalog/priceEntry';
import type { Finding } from '@/logic/marginCheck/checkPrice';
import { isFallen } from '@/logic/marginCheck/findings';
import { getRepricingTime, toRepricedEntry } from '@/logic/marginCheck/repricing';
import { toggleMember } from '@/logic/sets';
import { useSettings } from '@/state/useSettings';

/** Each `id` is that of a finding's saved calculation. */
export interface RepriceSelection {
  repriceableCount: number;
  selectedCount: number;
  isSelected: (id: string) => boolean;
  toggleSelected: (id: string) => void;
  toggleAll: () => void;
  isLowerPriceChosen: (id: string) => boolean;
  toggleLowerPrice: (id: string) => void;
  listEntries: () => PriceEntry[];
  getSaveTime: () => number;
}

/** Every price that can be repriced starts selected. */
export function useRepriceSelection(findings: readonly Finding[] | undefined): RepriceSelection {
  const { rounding } = useSettings();
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const [lowerPriceIds, setLowerPriceIds] = useState<ReadonlySet<string>>(new Set());
  const repriceable = (findings ?? []).filter(isFallen).filter((finding) => finding.isRepriceable);
  const selected = repriceable.filter(({ saved }) => !deselectedIds.has(saved.id));
  const isAllSelected = selected.length === repriceable.length;

  return {
    repriceableCount: repriceable.length,
    selectedCount: selected.length,
    isSelected: (id) => !deselectedIds.has(id),
    toggleSelected: (id) => setDeselectedIds((ids) => toggleMember(ids, id)),
    toggleAll: () =>
      setDeselectedIds(new Set(isAllSelected ? repriceable.map(({ saved }) => saved.id) : [])),
    isLowerPriceChosen: (id) => lowerPriceIds.has(id),
    toggleLowerPrice: (id) => setLowerPriceIds((ids) => toggleMember(ids, id)),
    listEntries: () =>
      selected.map((finding) =>
        toRepricedEntry(finding, {
          rounding,
          isLowerPriceChosen: lowerPriceIds.has(finding.saved.id),
        }),
      ),
    getSaveTime: () => getRepricingTime(selected, Date.now()),
  };
}
