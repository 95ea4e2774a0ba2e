import { useState } from 'react';

import type { PricingOptions } from '@/logic/catalog/priceCatalog';

import { ResultsStep } from './results/ResultsStep';
import { SetupStep } from './setup/SetupStep';
import { useImportSetup } from './setup/useImportSetup';
import type { Spreadsheet } from './useSpreadsheetReader';

interface PricingStepsProps {
  spreadsheet: Spreadsheet;
  onBack: () => void;
}

/** Holds the setup, so that it is unchanged when the seller comes back from the results. */
export function PricingSteps({ spreadsheet, onBack }: PricingStepsProps) {
  const setup = useImportSetup(spreadsheet.tables[0]);
  const [submittedOptions, setSubmittedOptions] = useState<PricingOptions | null>(null);

  return submittedOptions ? (
    <ResultsStep
      catalog={setup.catalog}
      options={submittedOptions}
      onBack={() => setSubmittedOptions(null)}
    />
  ) : (
    <SetupStep
      spreadsheet={spreadsheet}
      setup={setup}
      onSubmit={setSubmittedOptions}
      onBack={onBack}
    />
  );
}
