import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { describeTarget } from '@/i18n/describePricing';
import { getMarkupBase } from '@/logic/pricing/charges';
import type { SaleInputs } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';

export function ComparisonHeading({ title, inputs }: { title: string; inputs: SaleInputs }) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatWeight } = localizer;
  const details = [
    t('compare.cost', { cost: formatMoney(getMarkupBase(inputs), inputs.currency) }),
    describeTarget(inputs.target, inputs.currency, localizer),
  ];
  if (inputs.weightGrams !== null) details.push(formatWeight(inputs.weightGrams));
  return (
    <Column gap="xxs">
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      <Text tone="secondary">{details.join(' · ')}</Text>
    </Column>
  );
}
