import { router } from 'expo-router';

import { ListRow } from '@/components/controls/ListRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { HelpButton } from '@/components/sheets/HelpButton';
import { useLocalizer } from '@/state/appContext';
import { useProfiles } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

import { ProfileItem } from './ProfileItem';

const HELP_TOPICS = ['bands', 'weight', 'payout'] as const;

function openAddPlatform() {
  router.push('/platform/add');
}

export function PlatformsScreen() {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const allProfiles = useProfiles();
  const profiles = allProfiles.filter((profile) => profile.currency === currency);
  const hiddenCount = allProfiles.length - profiles.length;

  return (
    <Screen isTab title={t('common.tabs.platforms')} actions={<HelpButton topics={HELP_TOPICS} />}>
      {profiles.length === 0 ? (
        <EmptyState
          icon="storefront-outline"
          title={t('platforms.emptyTitle')}
          message={t('platforms.emptyMessage')}
          action={{ label: t('platforms.add'), onPress: openAddPlatform }}
        />
      ) : (
        <RowGroup>
          {profiles.map((profile) => (
            <ProfileItem key={profile.id} profile={profile} />
          ))}
          <ListRow icon="add" tone="blue" title={t('platforms.add')} onPress={openAddPlatform} />
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Notice accent="blue" message={t('platforms.otherCurrencies', { count: hiddenCount })} />
      )}
    </Screen>
  );
}
