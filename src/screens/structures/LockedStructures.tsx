import { router } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { StatusTag } from '@/components/feedback/StatusTag';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { PendingPaymentNotice } from '@/components/premium/PendingPaymentNotice';
import { PremiumCard } from '@/components/premium/PremiumCard';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';
import { useHasPendingPayment } from '@/state/premium/PremiumProvider';
import { useStructures } from '@/state/useFeeSources';

import { StarterDemo } from './StarterDemo';

function openPaywall() {
  router.navigate({ pathname: '/paywall', params: { next: 'editor' } });
}

export function LockedStructures() {
  const { t } = useLocalizer();
  const structureCount = useStructures().length;
  const hasPendingPayment = useHasPendingPayment();
  return (
    <Screen
      isTab
      title={t('common.tabs.structures')}
      footer={<Button icon="sparkles" label={t('premium.upgrade')} onPress={openPaywall} />}
    >
      {hasPendingPayment && <PendingPaymentNotice />}
      {structureCount > 0 && (
        <Notice
          accent="blue"
          icon="lock-closed"
          message={t('structures.locked.kept', { count: structureCount })}
        />
      )}
      <PremiumCard>
        <Row>
          <StatusTag accent="blue" icon="lock-closed" label={t('premium.title')} />
        </Row>
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="headline">
            {t('structures.locked.title')}
          </Text>
          <Text tone="secondary">{t('structures.locked.message')}</Text>
        </Column>
      </PremiumCard>
      <StarterDemo />
    </Screen>
  );
}
