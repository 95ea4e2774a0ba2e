import { parseTargetValue } from '@/logic/calculator/parseDraft';
import { useLocalizer } from '@/state/appContext';
import { updateDraft, useDraftProperty } from '@/state/draftStore';
import { useSettings } from '@/state/useSettings';

import type { ButtonAction } from '../controls/Button';

/** Returns an action that reuses the typed margin as a markup: "100%" often means twice the cost. */
export function useMarkupSwitch(): ButtonAction | undefined {
  const { t, decimalMark, formatPct } = useLocalizer();
  const { currency } = useSettings();
  const [targetKind] = useDraftProperty('targetKind');
  const [marginText] = useDraftProperty('margin');

  const markup = parseTargetValue('markup', marginText, currency, decimalMark);
  if (targetKind !== 'margin' || !markup.ok) return undefined;
  return {
    label: t('calculator.switchToMarkup', { pct: formatPct(markup.value) }),
    onPress: () => updateDraft(currency, { targetKind: 'markup', markup: marginText, margin: '' }),
  };
}
