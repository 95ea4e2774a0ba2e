import { useState } from 'react';

import { SwitchRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { createTikTokShopFees } from '@/logic/marketplaces/templateFees';
import { useLocalizer } from '@/state/appContext';

import { TemplateFrame } from './TemplateFrame';

export function TikTokShopTemplate() {
  const { t } = useLocalizer();
  const [isInShippingProgram, setIsInShippingProgram] = useState(true);
  return (
    <TemplateFrame marketplaceId="tiktokShop" fees={createTikTokShopFees(isInShippingProgram)}>
      <RowGroup>
        <SwitchRow
          title={t('templates.tiktokShop.shippingProgram')}
          subtitle={t('templates.tiktokShop.shippingProgramDetail')}
          isOn={isInShippingProgram}
          onChange={setIsInShippingProgram}
        />
      </RowGroup>
    </TemplateFrame>
  );
}
