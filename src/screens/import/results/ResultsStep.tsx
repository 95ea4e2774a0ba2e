import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ProgressScreen } from '@/components/catalog/ProgressScreen';
import { SavedBatchScreen } from '@/components/catalog/SavedBatchScreen';
import { usePriceBatch } from '@/components/catalog/usePriceBatch';
import { ReadErrorState } from '@/components/feedback/QueryStates';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import type { Catalog } from '@/logic/catalog/parseCatalog';
import type { PricingOptions } from '@/logic/catalog/priceCatalog';
import { DEFAULT_PRICE_CHOICES } from '@/logic/catalog/priceChoices';
import { useLocalizer } from '@/state/appContext';

import { ResultList } from './ResultList';
import { usePricedCatalog } from './usePricedCatalog';

interface ResultsStepProps {
  catalog: Catalog;
  options: PricingOptions;
  onBack: () => void;
}

export function ResultsStep({ catalog, options, onBack }: ResultsStepProps) {
  const { t } = useLocalizer();
  const pricing = usePricedCatalog(catalog.products, options);
  const { saveAction, saveProgress, savedBatch, undoAction } = usePriceBatch();
  const [choices, setChoices] = useState(DEFAULT_PRICE_CHOICES);
  const title = t('catalog.importTitle');

  // Leaving during the save would hide its result and its Undo.
  usePreventRemove(savedBatch === null, () => {
    if (!saveAction.isRunning) onBack();
  });

  if (savedBatch) {
    return (
      <SavedBatchScreen
        title={title}
        batch={savedBatch}
        undoAction={undoAction}
        onDone={() => navigateBack('/history')}
      />
    );
  }
  if (saveAction.isRunning) {
    return (
      <ProgressScreen title={title} label={t('catalog.batch.saving')} fraction={saveProgress} />
    );
  }
  if (pricing.status === 'running') {
    return (
      <ProgressScreen
        title={title}
        label={t('catalog.results.pricing')}
        fraction={pricing.fraction}
      />
    );
  }
  if (pricing.status === 'failed') {
    return (
      <Screen title={title}>
        <ReadErrorState onRetry={onBack} />
      </Screen>
    );
  }
  return (
    <ResultList
      pricedProducts={pricing.pricedProducts}
      skippedRowCount={catalog.problems.length}
      choices={choices}
      onChangeChoices={setChoices}
      onSave={(entries) => saveAction.run(entries, Date.now())}
    />
  );
}
