import { useState } from 'react';

import { SwitchRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Disclosure } from '@/components/layout/Disclosure';
import { EMPTY_SHIPPING_FORM } from '@/logic/marketplaces/feeForm';
import { useLocalizer } from '@/state/appContext';

import { ShippingTableEditor } from './ShippingTableEditor';
import type { FeeSectionProps } from './useProfileForm';

export function ShippingSection({ form: { shipping }, errors, locale, onChange }: FeeSectionProps) {
  const { t } = useLocalizer();
  // Turning the table off and on again must not lose its cells.
  const [disabledTable, setDisabledTable] = useState(EMPTY_SHIPPING_FORM);

  function toggleTable(isOn: boolean) {
    if (shipping) setDisabledTable(shipping);
    onChange({ shipping: isOn ? disabledTable : null });
  }

  return (
    <RowGroup>
      <Disclosure
        title={t('platformEditor.shipping.title')}
        summary={t(shipping ? 'platformEditor.inUse' : 'platformEditor.notInUse')}
        hasError={Object.keys(errors).some((path) => path.startsWith('shipping.'))}
      >
        <SwitchRow
          title={t('platformEditor.shipping.toggle')}
          isOn={shipping !== null}
          onChange={toggleTable}
        />
        {shipping && (
          <ShippingTableEditor
            table={shipping}
            errors={errors}
            currency={locale.currency}
            onChange={(table) => onChange({ shipping: table })}
          />
        )}
      </Disclosure>
    </RowGroup>
  );
}
