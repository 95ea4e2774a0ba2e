import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/fields/TextField';
import { Card, Separator } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { PriceHeadline } from '@/components/pricing/PriceHeadline';
import { CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

import type { Preview, SampleField } from './usePreview';

export function PreviewCard({ preview, currency }: { preview: Preview; currency: Currency }) {
  const { t } = useLocalizer();
  const { texts, errors, breakdown, isImpossible, setText } = preview;
  const getFieldProps = (name: SampleField) => ({
    isFlexible: true,
    isNumeric: true,
    label: t(`structures.editor.sample.${name}`),
    value: texts[name],
    error: errors[name],
    onChangeText: (text: string) => setText(name, text),
  });
  return (
    <Card>
      <PriceHeadline
        testID="structure-price"
        caption={t('pricing.suggestedPrice')}
        breakdown={breakdown}
        currency={currency}
        hint={isImpossible ? undefined : t('structures.editor.noPrice')}
      />
      {isImpossible && <Notice accent="red" message={t('pricing.impossible')} />}
      <Separator />
      <Row gap="sm" align="flex-start">
        <TextField {...getFieldProps('productCost')} prefix={CURRENCY_SYMBOLS[currency]} />
        <TextField {...getFieldProps('marginPct')} suffix="%" />
      </Row>
    </Card>
  );
}
