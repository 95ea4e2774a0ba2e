import { InfoRow, SwitchRow } from '@/components/controls/ListRow';
import { DraftNumberField } from '@/components/draft/DraftNumberField';
import { PCT_INPUT_PROPS } from '@/components/fields/fieldUnits';
import { RowGroup } from '@/components/layout/Card';
import { SelectRow } from '@/components/sheets/SelectRow';
import type { DraftErrors } from '@/logic/calculator/parseDraft';
import type { FieldError } from '@/logic/fieldErrors';
import { COST_CURRENCIES, CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';
import { updateDraft, useDraftProperty } from '@/state/draftStore';
import { useDraftInputs } from '@/state/useDraftInputs';
import { useExchangeRate } from '@/state/useExchangeRate';
import { useSettings } from '@/state/useSettings';

function ExchangeRateField({
  base,
  quote,
  error,
}: {
  base: Currency;
  quote: Currency;
  error?: FieldError;
}) {
  const { t, formatDate, formatNumber } = useLocalizer();
  const [typedRate] = useDraftProperty('exchangeRate');
  const { marketRate, status } = useExchangeRate({ base, quote });

  function getHint(): string {
    if (typedRate.trim() !== '') return t('calculator.foreign.typedRate');
    if (!marketRate)
      return t(status === 'loading' ? 'calculator.foreign.loading' : 'calculator.foreign.noRate');
    const date = formatDate(marketRate.date);
    return t(
      status === 'unavailable' ? 'calculator.foreign.cachedRate' : 'calculator.foreign.marketRate',
      { date },
    );
  }

  return (
    <DraftNumberField
      name="exchangeRate"
      label={t('pricing.exchangeRate')}
      prefix={CURRENCY_SYMBOLS[quote]}
      placeholder={marketRate ? formatNumber(marketRate.rate) : undefined}
      hint={getHint()}
      error={error}
    />
  );
}

function ConvertedCostRow() {
  const { t, formatMoney } = useLocalizer();
  const inputs = useDraftInputs({ isWeightUsed: false });
  const cost = inputs.ok ? formatMoney(inputs.value.productCost, inputs.value.currency) : '–';
  return <InfoRow icon="swap-horizontal" title={t('calculator.foreign.convertedCost', { cost })} />;
}

export function ForeignCostFields({ errors }: { errors: DraftErrors }) {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const [foreignCurrency] = useDraftProperty('foreignCurrency');
  const options = COST_CURRENCIES.filter((code) => code !== currency).map((code) => ({
    value: code,
    title: t(`common.currencies.${code}`),
    subtitle: code,
  }));

  function setForeignCurrency(code: Currency | undefined) {
    // A typed rate belongs to the previous currency.
    updateDraft(currency, { foreignCurrency: code ?? null, exchangeRate: '' });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('calculator.foreign.toggle')}
        isOn={foreignCurrency !== null}
        onChange={(isOn) => setForeignCurrency(isOn ? options[0]?.value : undefined)}
      />
      {foreignCurrency && (
        <SelectRow
          title={t('calculator.foreign.currency')}
          options={options}
          value={foreignCurrency}
          valueText={foreignCurrency}
          onChange={setForeignCurrency}
        />
      )}
      {foreignCurrency && (
        <ExchangeRateField base={foreignCurrency} quote={currency} error={errors.exchangeRate} />
      )}
      {foreignCurrency && (
        <DraftNumberField
          {...PCT_INPUT_PROPS}
          name="importChargesPct"
          label={t('pricing.importCharges')}
          hint={t('calculator.foreign.importChargesHint')}
          error={errors.importChargesPct}
        />
      )}
      {foreignCurrency && <ConvertedCostRow />}
    </RowGroup>
  );
}
