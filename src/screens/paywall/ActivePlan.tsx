import { router } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { InfoRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { ManageSubscriptionRow } from '@/components/premium/ManageSubscriptionRow';
import type { Plan } from '@/logic/premium/plans';
import { useLocalizer, useServices } from '@/state/appContext';

import { getNewStructureHref } from '../structureEditor/structureRoutes';

import { PaywallHero } from './PaywallHero';

export function ActivePlan({ plan }: { plan: Plan }) {
  const { t } = useLocalizer();
  const { storeName } = useServices().billing;
  return (
    <Screen
      title={t('premium.title')}
      footer={
        <>
          <Button
            label={t('structures.new')}
            icon="add"
            onPress={() => router.replace(getNewStructureHref())}
          />
          <Button variant="plain" label={t('common.done')} onPress={navigateBack} />
        </>
      }
    >
      <PaywallHero headline={t('premium.activeHeadline')} />
      <RowGroup>
        <InfoRow
          icon="sparkles-outline"
          title={`${t('premium.yourPlan')}: ${t(`premium.plans.${plan}.name`)}`}
          subtitle={t('premium.activeDetail', { storeName })}
        />
        {plan !== 'lifetime' && <ManageSubscriptionRow />}
      </RowGroup>
    </Screen>
  );
}
