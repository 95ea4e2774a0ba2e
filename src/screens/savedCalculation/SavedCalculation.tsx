import { router } from 'expo-router';

import { ActionTiles } from '@/components/controls/ActionTiles';
import { Button } from '@/components/controls/Button';
import { SavedPriceCard } from '@/components/history/SavedPriceCard';
import { useRerun } from '@/components/history/useRerun';
import { Card } from '@/components/layout/Card';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ValueRow } from '@/components/layout/ValueRow';
import { BreakdownList } from '@/components/pricing/BreakdownList';
import { SourceFeeList } from '@/components/pricing/SourceFeeList';
import { describeTarget } from '@/i18n/describePricing';
import { getSavedBreakdown } from '@/logic/pricing/savedCalculation';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { useDeleteCalculations } from '@/state/useDeleteCalculations';
import { useWriteAction } from '@/state/useWriteAction';

/** The inputs that the breakdown does not show. */
function InputsCard({ calculation }: { calculation: Calculation }) {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney, formatWeight } = localizer;
  const { createdAt, currency, target, suggestedPrice, resultPrice, weightGrams } = calculation;
  return (
    <Card>
      <ValueRow label={t('product.saved.date')} value={formatDate(createdAt, 'PPp')} />
      <ValueRow label={t('pricing.target')} value={describeTarget(target, currency, localizer)} />
      {suggestedPrice !== null && suggestedPrice !== resultPrice && (
        <ValueRow
          tone="blue"
          label={t('pricing.suggestedPrice')}
          value={formatMoney(suggestedPrice, currency)}
        />
      )}
      {weightGrams !== null && (
        <ValueRow label={t('pricing.weight')} value={formatWeight(weightGrams)} />
      )}
    </Card>
  );
}

export function SavedCalculation({ calculation }: { calculation: Calculation }) {
  const { t } = useLocalizer();
  const deleteCalculations = useDeleteCalculations();
  const { startRerun, rerunSheet } = useRerun();
  const { id, productName, currency, sourceSnapshot, resultPrice, suggestedPrice } = calculation;

  const deleteAction = useWriteAction(() => {
    // Leaving first keeps "Not found" out of the closing animation.
    navigateBack('/history');
    return deleteCalculations([id], t('history.calculationDeleted'));
  });

  return (
    <Screen
      title={productName}
      footer={<Button label={t('product.rerun.action')} onPress={() => startRerun(calculation)} />}
    >
      <SavedPriceCard
        testID="saved-price"
        calculation={calculation}
        caption={t(resultPrice === suggestedPrice ? 'pricing.suggestedPrice' : 'pricing.yourPrice')}
      />
      <ActionTiles
        actions={[
          {
            icon: 'share-outline',
            label: t('common.export'),
            onPress: () => router.push({ pathname: '/export', params: { calculationId: id } }),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: deleteAction.run,
          },
        ]}
      />
      <InputsCard calculation={calculation} />
      <Section title={t('pricing.breakdown')}>
        <Card>
          <BreakdownList breakdown={getSavedBreakdown(calculation)} inputs={calculation} />
        </Card>
      </Section>
      {sourceSnapshot.type !== 'none' && (
        <Section title={t('product.saved.feesTitle')} footnote={t('product.saved.feesNote')}>
          <Card testID="saved-fees">
            <SourceFeeList source={sourceSnapshot} currency={currency} />
          </Card>
        </Section>
      )}
      {rerunSheet}
    </Screen>
  );
}
