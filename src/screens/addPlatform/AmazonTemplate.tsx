import { useState } from 'react';

import { SwitchRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { SelectRow } from '@/components/sheets/SelectRow';
import { compareFolded } from '@/logic/foldText';
import { AMAZON_CATEGORIES, AMAZON_CATEGORY_FEES } from '@/logic/marketplaces/amazonCategories';
import {
  AMAZON_INDIVIDUAL_PLAN_FEE,
  createAmazonFees,
  type AmazonAnswers,
} from '@/logic/marketplaces/templateFees';
import { TEMPLATE_CURRENCY } from '@/logic/marketplaces/templates';
import { useLocalizer } from '@/state/appContext';

import { TemplateFrame } from './TemplateFrame';

export function AmazonTemplate() {
  const { t, formatMoney, formatPct } = useLocalizer();
  const [answers, setAnswers] = useState<AmazonAnswers>({
    category: 'other',
    isIndividualPlan: false,
    usesFba: true,
  });
  const categoryOptions = AMAZON_CATEGORIES.map((value) => ({
    value,
    title: t(`templates.amazon.categories.${value}`),
    subtitle: formatPct(AMAZON_CATEGORY_FEES[value].commissionPct),
  })).sort((left, right) => compareFolded(left.title, right.title));

  return (
    <TemplateFrame marketplaceId="amazon" fees={createAmazonFees(answers)}>
      <RowGroup>
        <SelectRow
          title={t('templates.amazon.category')}
          options={categoryOptions}
          value={answers.category}
          onChange={(category) => setAnswers({ ...answers, category })}
        />
        <SwitchRow
          title={t('templates.amazon.individualPlan')}
          subtitle={t('templates.amazon.individualPlanDetail', {
            fee: formatMoney(AMAZON_INDIVIDUAL_PLAN_FEE, TEMPLATE_CURRENCY),
          })}
          isOn={answers.isIndividualPlan}
          onChange={(isIndividualPlan) => setAnswers({ ...answers, isIndividualPlan })}
        />
        <SwitchRow
          title={t('templates.amazon.fba')}
          subtitle={t('templates.amazon.fbaDetail')}
          isOn={answers.usesFba}
          onChange={(usesFba) => setAnswers({ ...answers, usesFba })}
        />
      </RowGroup>
    </TemplateFrame>
  );
}
