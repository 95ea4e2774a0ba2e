import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { LegalRows } from '@/components/premium/LegalRows';
import { ManageSubscriptionRow } from '@/components/premium/ManageSubscriptionRow';
import { Text } from '@/components/text/Text';
import type { Plan } from '@/logic/premium/plans';
import { useLocalizer, useServices } from '@/state/appContext';

import { CheckoutNotice } from './CheckoutNotice';
import { PaywallHero } from './PaywallHero';
import { PlanList } from './PlanList';
import { useCheckout } from './useCheckout';
import { useStoreProducts } from './useStoreProducts';

export function PlanOffer() {
  const { t } = useLocalizer();
  const { billing, backendUrl } = useServices();
  const { products, isLoading, reloadProducts } = useStoreProducts();
  const { status, startPurchase, startRestore } = useCheckout();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const product = products.find(({ plan }) => plan === chosenPlan) ?? products[0];

  return (
    <Screen
      title={t('premium.title')}
      footer={
        <>
          <CheckoutNotice status={status} />
          {product || isLoading ? (
            <Button
              label={t(product?.plan === 'lifetime' ? 'premium.buyLifetime' : 'premium.subscribe')}
              isDisabled={!product}
              isBusy={status === 'purchasing' || status === 'restoring' || status === 'unlocked'}
              onPress={() => product && startPurchase(product.plan)}
            />
          ) : (
            <Button label={t('common.retry')} onPress={reloadProducts} />
          )}
          {product && (
            <Text variant="footnote" tone="secondary" align="center">
              {t(`premium.plans.${product.plan}.terms`, { price: product.displayPrice })}
            </Text>
          )}
        </>
      }
    >
      <PaywallHero headline={t('premium.headline')} />
      <PlanList
        products={products}
        isLoading={isLoading}
        selectedPlan={product?.plan}
        onSelect={setChosenPlan}
      />
      <Section footnote={t('premium.renewalTerms', { storeName: billing.storeName })}>
        <RowGroup>
          <ListRow icon="refresh-outline" title={t('premium.restore')} onPress={startRestore} />
          <ManageSubscriptionRow />
          {backendUrl !== null && <LegalRows backendUrl={backendUrl} />}
        </RowGroup>
      </Section>
    </Screen>
  );
}
