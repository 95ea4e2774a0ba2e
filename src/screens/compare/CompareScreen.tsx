import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { IconButton } from '@/components/controls/IconButton';
import { IncompleteDraftState } from '@/components/draft/IncompleteDraftState';
import { useDraftSave, type SaveContent } from '@/components/draft/useDraftSave';
import { WeightFields } from '@/components/draft/WeightFields';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { HelpButton } from '@/components/sheets/HelpButton';
import { compareSources, isPricedRow, type Comparison } from '@/logic/comparison/compareSources';
import { createComparisonCalculations } from '@/logic/comparison/savedComparison';
import { getVisibleErrors } from '@/logic/fieldErrors';
import { MIN_COMPARED_SOURCES } from '@/logic/limits';
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import type { SaleInputs } from '@/logic/records/calculation';
import { requiresWeight, type FeeSource } from '@/logic/records/feeSource';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty } from '@/state/draftStore';
import { useDraftInputs } from '@/state/useDraftInputs';
import { useTypedPrice } from '@/state/useTypedPrice';

import { ComparisonHeading } from './ComparisonHeading';
import { ComparisonResults } from './ComparisonResults';
import { SourceSelectionRow } from './SourceSelectionRow';
import { useComparedSources } from './useComparedSources';

const HELP_TOPICS = ['sharedPrice', 'priceTraps', 'weight'] as const;

function getSaveContent({ rows, sharedPrice }: Comparison, inputs: SaleInputs): SaveContent | null {
  const isWeightMissing = rows.some(({ quote }) => quote.status === 'weightRequired');
  if (isWeightMissing || !rows.some(isPricedRow)) return null;
  return {
    key: JSON.stringify([rows.map((row) => row.source), inputs, sharedPrice]),
    createCalculations: (productName, createdAt) =>
      createComparisonCalculations(rows, { productName, createdAt, createId: randomUUID }),
  };
}

interface LiveComparisonProps {
  sources: FeeSource[];
  /** Used while the weight is missing or invalid. */
  weightlessInputs: SaleInputs;
}

function LiveComparison({ sources, weightlessInputs }: LiveComparisonProps) {
  const { t, formatAmount } = useLocalizer();
  const [productName] = useDraftProperty('productName');
  const typedPrice = useTypedPrice();
  const isWeightUsed = sources.some(({ snapshot }) => requiresWeight(snapshot));
  const parsedInputs = useDraftInputs({ isWeightUsed });
  const inputs = parsedInputs.ok ? parsedInputs.value : weightlessInputs;
  const comparison = compareSources(sources, inputs, typedPrice.price);
  const saveContent = typedPrice.error ? null : getSaveContent(comparison, inputs);
  const { saveButton, ensureSaved } = useDraftSave(t('compare.save'), saveContent);

  function exportComparison() {
    ensureSaved(({ comparisonGroupId }) =>
      router.push({ pathname: '/export', params: { comparisonGroupId } }),
    );
  }

  return (
    <Screen
      title={t('compare.title')}
      footer={saveButton}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('result.saveAndExport')}
            isDisabled={!saveContent}
            onPress={exportComparison}
          />
          <HelpButton topics={HELP_TOPICS} />
        </>
      }
    >
      <ComparisonHeading
        title={productName.trim() || t('compare.question')}
        inputs={weightlessInputs}
      />
      <RowGroup>
        <NumberField
          label={t('compare.sharedPrice')}
          prefix={CURRENCY_SYMBOLS[inputs.currency]}
          placeholder={formatAmount(comparison.sharedPrice ?? 0, inputs.currency)}
          value={typedPrice.text}
          onChangeText={typedPrice.setText}
          error={typedPrice.error}
        />
        {isWeightUsed && <WeightFields errors={getVisibleErrors(parsedInputs, false)} />}
        <SourceSelectionRow />
      </RowGroup>
      <ComparisonResults
        comparison={comparison}
        currency={inputs.currency}
        onSelectPrice={typedPrice.setPrice}
      />
    </Screen>
  );
}

export function CompareScreen() {
  const { t } = useLocalizer();
  const [sources] = useComparedSources();
  const inputs = useDraftInputs({ isWeightUsed: false });
  const hasEnoughSources = sources.length >= MIN_COMPARED_SOURCES;
  if (inputs.ok && hasEnoughSources)
    return <LiveComparison sources={sources} weightlessInputs={inputs.value} />;

  return (
    <Screen title={t('compare.title')}>
      {hasEnoughSources ? (
        <IncompleteDraftState />
      ) : (
        <EmptyState
          icon="podium-outline"
          title={t('compare.tooFewTitle')}
          message={t('compare.tooFewMessage')}
          action={{ label: t('platforms.add'), onPress: () => router.push('/platform/add') }}
        />
      )}
    </Screen>
  );
}
