import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { EMPTY_BAND_FORM, type FormLocale } from '@/logic/marketplaces/feeForm';
import { parseBandForm } from '@/logic/marketplaces/parseFeeForm';
import type { FeeBand } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';

import { BandFields } from './BandFields';

interface AddBandSheetProps {
  locale: FormLocale;
  defaultCommissionText: string;
  onAdd: (band: FeeBand) => void;
  onClose: () => void;
}

export function AddBandSheet({ locale, defaultCommissionText, onAdd, onClose }: AddBandSheetProps) {
  const { t } = useLocalizer();
  const [form, setForm] = useState(EMPTY_BAND_FORM);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const band = parseBandForm(form, locale);

  function submitBand() {
    setIsSubmitted(true);
    if (!band.ok) return;
    onClose();
    onAdd(band.value);
  }

  return (
    <Sheet
      title={t('platformEditor.bands.newTitle')}
      onClose={onClose}
      footer={<Button label={t('platformEditor.bands.add')} onPress={submitBand} />}
    >
      <Section footnote={t('platformEditor.bands.addHint')}>
        <Card>
          <BandFields
            band={form}
            currency={locale.currency}
            defaultCommissionText={defaultCommissionText}
            getError={(name) => (isSubmitted && !band.ok ? band.error[name] : undefined)}
            onChange={setForm}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
