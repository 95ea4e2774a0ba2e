import { router } from 'expo-router';

import { ListRow, SwitchRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ManageSubscriptionRow } from '@/components/premium/ManageSubscriptionRow';
import { UpgradeBanner } from '@/components/premium/UpgradeBanner';
import { useLocalizer } from '@/state/appContext';
import { useActivePlan } from '@/state/premium/useIsPremium';
import { useSettings, useUpdateSettings } from '@/state/useSettings';

export function PremiumSection() {
  const { t } = useLocalizer();
  const { adsConsent } = useSettings();
  const updateSettings = useUpdateSettings();
  const activePlan = useActivePlan();

  if (activePlan) {
    return (
      <Section title={t('premium.title')}>
        <RowGroup>
          <ListRow
            icon="sparkles-outline"
            title={t('premium.yourPlan')}
            value={t(`premium.plans.${activePlan}.name`)}
            onPress={() => router.navigate('/paywall')}
          />
          {activePlan !== 'lifetime' && <ManageSubscriptionRow />}
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={t('premium.title')}>
      <UpgradeBanner title={t('premium.upgrade')} message={t('premium.upgradeDetail')} />
      <RowGroup>
        <SwitchRow
          icon="megaphone-outline"
          title={t('premium.consent.granted')}
          subtitle={t('premium.consent.placements')}
          isOn={adsConsent === 'granted'}
          onChange={(isOn) => updateSettings({ adsConsent: isOn ? 'granted' : 'denied' })}
        />
      </RowGroup>
    </Section>
  );
}
