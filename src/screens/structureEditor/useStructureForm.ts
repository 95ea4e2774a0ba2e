import { useState } from 'react';

import { localizeStarter } from '@/i18n/describeStructures';
import { findUnusedBadgeColor } from '@/logic/records/badge';
import type { CostStructure } from '@/logic/records/costStructure';
import type { StarterId } from '@/logic/structures/starters';
import {
  toStructureForm,
  type CostLineForm,
  type StructureForm,
} from '@/logic/structures/structureForm';
import { useLocalizer } from '@/state/appContext';
import { useProfiles, useStructures } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

export type LinesUpdate = (lines: CostLineForm[]) => CostLineForm[];

export function useStructureForm(structure: CostStructure | null, initialStarterId?: StarterId) {
  const localizer = useLocalizer();
  const settings = useSettings();
  const profiles = useProfiles();
  const structures = useStructures();
  const currency = structure?.currency ?? settings.currency;
  const locale = { currency, decimalMark: localizer.decimalMark };

  function createStarterForm(starterId: StarterId): StructureForm {
    return toStructureForm(localizeStarter(starterId, currency, localizer), locale);
  }

  const [initialForm] = useState((): StructureForm => {
    if (structure) return toStructureForm(structure, locale);
    if (initialStarterId) return createStarterForm(initialStarterId);
    return { name: '', badgeColor: findUnusedBadgeColor([...profiles, ...structures]), lines: [] };
  });
  const [form, setForm] = useState(initialForm);
  const [isFromStarter, setIsFromStarter] = useState(initialStarterId !== undefined);

  /** Keeps a name that the seller has typed, with its badge. */
  function applyStarter(starterId: StarterId) {
    const starterForm = createStarterForm(starterId);
    setForm((current) => (current.name ? { ...current, lines: starterForm.lines } : starterForm));
    setIsFromStarter(true);
  }

  return {
    form,
    locale,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    hasExampleRates: isFromStarter && form.lines.length > 0,
    applyStarter,
    updateForm: (changes: Partial<StructureForm>) =>
      setForm((current) => ({ ...current, ...changes })),
    updateLines: (update: LinesUpdate) =>
      setForm((current) => ({ ...current, lines: update(current.lines) })),
  };
}
