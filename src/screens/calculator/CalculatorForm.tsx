import { WeightFields } from '@/components/draft/WeightFields';
import { TextField } from '@/components/fields/TextField';
import { Card, RowGroup } from '@/components/layout/Card';
import type { DraftErrors } from '@/logic/calculator/parseDraft';
import { getVisibleErrors } from '@/logic/fieldErrors';
import { MAX_PRODUCT_NAME_LENGTH } from '@/logic/limits';
import { requiresWeight } from '@/logic/records/feeSource';
import { parseName } from '@/logic/records/parseName';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty, useDraftSelector } from '@/state/draftStore';
import type { DraftPricer } from '@/state/useDraftPricer';
import { useSettings } from '@/state/useSettings';

import { CostField } from './CostField';
import { ForeignCostFields } from './ForeignCostFields';
import { LiveWarnings } from './LivePriceCard';
import { MoreCosts } from './MoreCosts';
import { SourceRows } from './SourceRows';
import { TargetFields } from './TargetFields';

/** A stable reference, so that valid keystrokes do not re-render the whole form. */
const NO_ERRORS: DraftErrors = {};

function ProductNameField() {
  const { t } = useLocalizer();
  const [text, setText] = useDraftProperty('productName');
  const name = parseName(text, MAX_PRODUCT_NAME_LENGTH);
  return (
    <TextField
      label={t('pricing.productName')}
      placeholder={t('calculator.namePlaceholder')}
      value={text}
      onChangeText={setText}
      error={!name.ok && name.error.code === 'tooLong' ? name.error : undefined}
    />
  );
}

interface FieldsProps {
  priceDraft: DraftPricer;
  errors: DraftErrors;
  hasWeight: boolean;
}

function Fields({ priceDraft, errors, hasWeight }: FieldsProps) {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const [foreignCurrency] = useDraftProperty('foreignCurrency');
  return (
    <>
      <RowGroup>
        <SourceRows />
        <CostField
          name="productCost"
          label={t('pricing.charges.goods')}
          currency={foreignCurrency ?? currency}
          error={errors.productCost}
        />
        <CostField
          name="packagingCost"
          label={t('pricing.charges.packaging')}
          currency={currency}
          error={errors.packagingCost}
        />
        <TargetFields errors={errors} />
        {hasWeight && <WeightFields errors={errors} />}
      </RowGroup>
      <LiveWarnings priceDraft={priceDraft} />
      <Card>
        <ProductNameField />
      </Card>
      <ForeignCostFields errors={errors} />
      <MoreCosts errors={errors} />
    </>
  );
}

interface CalculatorFormProps {
  priceDraft: DraftPricer;
  isSubmitted: boolean;
}

export function CalculatorForm({ priceDraft, isSubmitted }: CalculatorFormProps) {
  const { source, inputs, quote } = useDraftSelector(priceDraft);
  const errors: DraftErrors = {
    ...getVisibleErrors(inputs, isSubmitted),
    ...(isSubmitted && quote?.status === 'weightRequired' && { weight: { code: 'required' } }),
  };
  return (
    <Fields
      priceDraft={priceDraft}
      errors={Object.keys(errors).length > 0 ? errors : NO_ERRORS}
      hasWeight={requiresWeight(source.snapshot)}
    />
  );
}
