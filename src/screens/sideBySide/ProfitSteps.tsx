import { StyleSheet, View } from 'react-native';

import { Card, Separator } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ValueRow } from '@/components/layout/ValueRow';
import { getProfitTone } from '@/components/pricing/profitTone';
import { FittedAmount } from '@/components/text/FittedAmount';
import { Text } from '@/components/text/Text';
import { describeProfitStep } from '@/i18n/describeProfitStep';
import { listProfitSteps } from '@/logic/history/profitChange';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** Grows from the middle: to the left for a `fraction` down to -1, to the right up to 1. */
function ChangeBar({ fraction }: { fraction: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.input }]}>
      <View
        style={[
          styles.bar,
          fraction < 0 ? styles.decrease : styles.increase,
          {
            width: `${Math.abs(fraction) * 50}%`,
            backgroundColor: palette.fill[getProfitTone(fraction)],
          },
        ]}
      />
    </View>
  );
}

export function ProfitSteps({ earlier, later }: { earlier: Calculation; later: Calculation }) {
  const localizer = useLocalizer();
  const { t, formatMoneyChange } = localizer;
  const { currency } = later;
  const steps = listProfitSteps(earlier, later);
  const totalChange = later.profit - earlier.profit;
  const largestChange = Math.max(...steps.map(({ profitChange }) => Math.abs(profitChange)));

  return (
    <Section
      title={t('product.changes.title')}
      footnote={t(steps.length > 0 ? 'product.changes.note' : 'product.changes.none')}
    >
      <Card>
        <View accessible>
          <Text variant="footnote" tone="secondary" align="center">
            {t('product.changes.total')}
          </Text>
          <FittedAmount
            testID="profit-change"
            variant="largeTitle"
            tone={totalChange === 0 ? 'secondary' : getProfitTone(totalChange)}
            align="center"
          >
            {formatMoneyChange(totalChange, currency)}
          </FittedAmount>
        </View>
        {steps.length > 0 && <Separator />}
        {steps.map((step) => (
          <Column key={step.cause} gap="xs">
            <ValueRow
              testID={`change-${step.cause}`}
              isStrong
              tone={getProfitTone(step.profitChange)}
              label={t(`product.changes.causes.${step.cause}`)}
              value={formatMoneyChange(step.profitChange, currency)}
            />
            <ChangeBar fraction={step.profitChange / largestChange} />
            <Text variant="footnote" tone="secondary">
              {describeProfitStep(step, localizer).join('\n')}
            </Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: radius.pill },
  decrease: { right: '50%' },
  increase: { left: '50%' },
});
