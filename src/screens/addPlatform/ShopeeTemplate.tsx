import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { OptionList } from '@/components/sheets/OptionSheet';
import {
  createShopeeFees,
  SHOPEE_SELLER_TYPES,
  type ShopeeSellerType,
} from '@/logic/marketplaces/templateFees';
import { useLocalizer } from '@/state/appContext';

import { TemplateFrame } from './TemplateFrame';

export function ShopeeTemplate() {
  const { t } = useLocalizer();
  const [sellerType, setSellerType] = useState<ShopeeSellerType>('company');
  const options = SHOPEE_SELLER_TYPES.map((value) => ({
    value,
    title: t(`templates.shopee.${value}`),
  }));
  const question = t('templates.shopee.question');
  return (
    <TemplateFrame marketplaceId="shopee" fees={createShopeeFees(sellerType)}>
      <Section
        title={question}
        footnote={
          sellerType === 'highVolumeIndividual' ? t('templates.shopee.highVolumeNote') : undefined
        }
      >
        <OptionList
          title={question}
          options={options}
          value={sellerType}
          onChange={setSellerType}
        />
      </Section>
    </TemplateFrame>
  );
}
