import { useState } from 'react';

import { ProgressScreen } from '@/components/catalog/ProgressScreen';
import { useLocalizer } from '@/state/appContext';

import { PricingSteps } from './PricingSteps';
import { StartStep } from './StartStep';
import { useSpreadsheetReader } from './useSpreadsheetReader';

export function ImportScreen() {
  const { t } = useLocalizer();
  const { state, pickFile, readText, reset } = useSpreadsheetReader();
  // Kept here, so that the seller can come back from a later step and correct a row.
  const [pastedText, setPastedText] = useState('');

  if (state.status === 'reading') {
    return <ProgressScreen title={t('catalog.importTitle')} label={t('catalog.start.reading')} />;
  }
  if (state.status === 'read')
    return <PricingSteps spreadsheet={state.spreadsheet} onBack={reset} />;
  return (
    <StartStep
      error={state.status === 'failed' ? state.error : null}
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onSubmitPastedText={() => readText(pastedText)}
      onPickFile={pickFile}
    />
  );
}
