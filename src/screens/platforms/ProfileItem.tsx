import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { SourceListItem } from '@/components/pricing/SourceListItem';
import { Text } from '@/components/text/Text';
import { deleteProfile, saveProfile } from '@/db/profileRepository';
import { summarizeFees } from '@/i18n/describeFees';
import { MAX_SOURCE_NAME_LENGTH } from '@/logic/limits';
import { isFeeReviewDue } from '@/logic/marketplaces/feeReview';
import { appendNameSuffix } from '@/logic/records/parseName';
import type { PlatformProfile } from '@/logic/records/platformProfile';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';
import { useNow } from '@/state/useNow';
import { useWriteAction } from '@/state/useWriteAction';
import { size, spacing } from '@/theme/tokens';

function FeeReviewReminder({ profile }: { profile: PlatformProfile }) {
  const { t, formatDate } = useLocalizer();
  const database = useDatabase();
  const confirmAction = useWriteAction(async () => {
    const now = Date.now();
    await saveProfile(database, { ...profile, feesCheckedAt: now }, now);
    showToast({ message: t('platforms.feesConfirmed') });
  });

  return (
    <View style={styles.reminder}>
      <Text variant="footnote" tone="orange" style={styles.reminderText}>
        {t('platforms.lastChecked', { date: formatDate(profile.feesCheckedAt) })}
      </Text>
      <Touchable onPress={() => confirmAction.run()} style={styles.reminderAction}>
        <Text variant="footnote" tone="blue" isStrong>
          {t('platforms.confirmFees')}
        </Text>
      </Touchable>
    </View>
  );
}

export function ProfileItem({ profile }: { profile: PlatformProfile }) {
  const localizer = useLocalizer();
  const database = useDatabase();
  const now = useNow();

  const duplicateAction = useWriteAction(() => {
    const name = appendNameSuffix(
      profile.name,
      localizer.t('common.copySuffix'),
      MAX_SOURCE_NAME_LENGTH,
    );
    return saveProfile(database, { ...profile, id: randomUUID(), name }, Date.now());
  });
  const deleteAction = useWriteAction(() => deleteProfile(database, profile.id, Date.now()));

  return (
    <SourceListItem
      source={profile}
      summary={summarizeFees(profile.fees, profile.currency, localizer)}
      onEdit={() => router.push({ pathname: '/platform/[id]', params: { id: profile.id } })}
      onDuplicate={duplicateAction.run}
      onDelete={deleteAction.run}
    >
      {isFeeReviewDue(profile.feesCheckedAt, now) && <FeeReviewReminder profile={profile} />}
    </SourceListItem>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingLeft: size.touchTarget + spacing.md,
  },
  reminderText: { flex: 1 },
  reminderAction: { justifyContent: 'center' },
});
