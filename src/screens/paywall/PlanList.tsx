import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { LoadingState } from '@/components/feedback/QueryStates';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { getYearlySavingPct, type Plan, type StoreProduct } from '@/logic/premium/plans';
import { useLocalizer, useServices } from '@/state/appContext';

import { PlanOption } from './PlanOption';

interface PlanListProps {
  products: StoreProduct[];
  isLoading: boolean;
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ products, isLoading, selectedPlan, onSelect }: PlanListProps) {
  const { t } = useLocalizer();
  const { storeName } = useServices().billing;

  if (isLoading) {
    return (
      <Card>
        <LoadingState />
        <Text tone="secondary" align="center">
          {t('premium.loadingPrices')}
        </Text>
      </Card>
    );
  }
  if (products.length === 0) {
    return (
      <Notice
        accent="orange"
        icon="cloud-offline"
        title={t('premium.unavailable.title')}
        message={t('premium.unavailable.message', { storeName })}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('premium.yourPlan')}>
      <Column gap="sm">
        {products.map((product) => (
          <PlanOption
            key={product.plan}
            product={product}
            savingPct={product.plan === 'yearly' ? getYearlySavingPct(products) : null}
            isSelected={product.plan === selectedPlan}
            onPress={() => onSelect(product.plan)}
          />
        ))}
      </Column>
    </View>
  );
}
