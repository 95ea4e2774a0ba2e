import { StyleSheet, View } from 'react-native';

import { describeCharge, getChargeLabel } from '@/i18n/describePricing';
import type { Breakdown, BreakdownLine } from '@/logic/pricing/breakdown';
import type { SaleInputs } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { Separator } from '../layout/Card';
import { Column } from '../layout/Stack';
import { MARKER_INDENT, ValueRow } from '../layout/ValueRow';

import { getProfitTone } from './profitTone';

export function ChargeRows({ lines, inputs }: { lines: BreakdownLine[]; inputs: SaleInputs }) {
  const localizer = useLocalizer();
  return (
    <View style={styles.details}>
      {lines.map(({ charge, amount }, index) => (
        <ValueRow
          key={index}
          testID={`charge-${charge.kind}`}
          label={getChargeLabel(charge, localizer)}
          detail={describeCharge(charge, inputs, localizer)}
          value={localizer.formatMoney(amount, inputs.currency)}
        />
      ))}
    </View>
  );
}

/** From the price down to the profit, line by line. It belongs in a Card. */
export function BreakdownList({ breakdown, inputs }: { breakdown: Breakdown; inputs: SaleInputs }) {
  const { t, formatMoney, formatMargin } = useLocalizer();
  const { currency } = inputs;
  const profitTone = getProfitTone(breakdown.profit);
  return (
    <Column>
      <ValueRow
        testID="breakdown-price"
        marker="blue"
        tone="blue"
        isStrong
        label={t('pricing.price')}
        value={formatMoney(breakdown.price, currency)}
      />
      <Separator />
      {breakdown.platformLines.length > 0 && (
        <>
          <ValueRow
            marker="orange"
            tone="orange"
            isStrong
            label={t('pricing.platformFees')}
            value={formatMoney(-breakdown.platformFees, currency)}
          />
          <ChargeRows lines={breakdown.platformLines} inputs={inputs} />
          <Separator />
          <View style={styles.details}>
            <ValueRow
              testID="breakdown-payout"
              isStrong
              label={t('pricing.payout')}
              detail={t('pricing.payoutDetail')}
              value={formatMoney(breakdown.payout, currency)}
            />
          </View>
          <Separator />
        </>
      )}
      <ValueRow
        marker="red"
        tone="red"
        isStrong
        label={t('pricing.sellerCosts')}
        value={formatMoney(-breakdown.sellerCosts, currency)}
      />
      <ChargeRows lines={breakdown.sellerLines} inputs={inputs} />
      <Separator />
      <ValueRow
        testID="breakdown-profit"
        marker={profitTone}
        tone={profitTone}
        isStrong
        label={t(breakdown.profit < 0 ? 'pricing.loss' : 'pricing.profit')}
        value={formatMoney(breakdown.profit, currency)}
      />
      <View style={styles.details}>
        <ValueRow
          testID="breakdown-margin"
          label={t('pricing.netMargin')}
          value={formatMargin(breakdown.netMarginPct)}
        />
        <ValueRow label={t('pricing.targets.markup')} value={formatMargin(breakdown.markupPct)} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ details: { paddingLeft: MARKER_INDENT, gap: spacing.sm } });
