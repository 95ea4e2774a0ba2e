import { useState } from 'react';

import { SwitchRow } from '@/components/controls/ListRow';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { createMagaluFees, MAGALU_NEW_SELLER_PCT } from '@/logic/marketplaces/templateFees';
import { TEMPLATE_CURRENCY } from '@/logic/marketplaces/templates';
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import { parseMoney } from '@/logic/money/parseField';
import { useLocalizer } from '@/state/appContext';

import { TemplateFrame } from './TemplateFrame';

export function MagaluTemplate() {
  const { t, decimalMark, formatPct } = useLocalizer();
  const [isNewSeller, setIsNewSeller] = useState(false);
  const [fixedFeeText, setFixedFeeText] = useState('');
  const fixedFee = parseMoney(fixedFeeText, TEMPLATE_CURRENCY, decimalMark);
  return (
    <TemplateFrame
      marketplaceId="magalu"
      fees={fixedFee.ok ? createMagaluFees(isNewSeller, fixedFee.value) : null}
    >
      <RowGroup>
        <NumberField
          label={t('platformEditor.fixedFee')}
          prefix={CURRENCY_SYMBOLS[TEMPLATE_CURRENCY]}
          value={fixedFeeText}
          onChangeText={setFixedFeeText}
          hint={t('templates.magalu.fixedFeeHint')}
          error={fixedFee.ok || fixedFee.error.code === 'required' ? undefined : fixedFee.error}
        />
        <SwitchRow
          title={t('templates.magalu.newSeller')}
          subtitle={t('templates.magalu.newSellerDetail', {
            pct: formatPct(MAGALU_NEW_SELLER_PCT),
          })}
          isOn={isNewSeller}
          onChange={setIsNewSeller}
        />
      </RowGroup>
    </TemplateFrame>
  );
}
