import { router } from 'expo-router';

import { saveProfile, type ProfileContent } from '@/db/profileRepository';
import { RATE_CACHE_VALUE } from '@/db/rateCacheRepository';
import { describeProductCounts } from '@/i18n/describeMarginCheck';
import { toPlatformSource } from '@/logic/records/feeSource';
import type { PlatformProfile } from '@/logic/records/platformProfile';
import { reportError } from '@/services/crashReporter';
import { useDatabase, useLocalizer, useServices } from '@/state/appContext';
import { updateDraft } from '@/state/draftStore';
import { runMarginCheck } from '@/state/marginCheck/runMarginCheck';
import { showToast } from '@/state/toastStore';
import { useStoredValue } from '@/state/useStoredValue';
import { useWriteAction, type WriteAction } from '@/state/useWriteAction';

/** `previousProfile` is null for a new profile, which becomes the calculator's platform. */
export function useSaveProfile(
  previousProfile: PlatformProfile | null,
  onSaved: () => void,
): WriteAction<[ProfileContent]> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const database = useDatabase();
  const { crashReporter } = useServices();
  const rateCache = useStoredValue(RATE_CACHE_VALUE);

  async function showAffectedProducts(profile: PlatformProfile) {
    const sources = [toPlatformSource(profile)];
    const check = await runMarginCheck(database, { sources, rateCache });
    const savedMessage = t('platformEditor.saved');
    if (check.findings.length > 0) {
      showToast({
        message: `${savedMessage} ${describeProductCounts(check.productCounts, localizer)}.`,
        action: {
          label: t('catalog.marginCheck.review'),
          onPress: () => router.push('/margin-check'),
        },
      });
    } else if (check.hasSavedPrices) {
      showToast({ message: `${savedMessage} ${t('catalog.marginCheck.noneAffected')}` });
    }
  }

  return useWriteAction(async (profile: ProfileContent) => {
    await saveProfile(database, profile, Date.now());
    if (previousProfile) {
      // Not awaited: the profile is saved, whatever the check takes and however it ends.
      showAffectedProducts({ ...previousProfile, ...profile }).catch((error: unknown) =>
        reportError(crashReporter, 'databaseRead', error),
      );
    } else {
      updateDraft(profile.currency, { sourceChoice: { type: 'current', id: profile.id } });
    }
    showToast({ message: t('platformEditor.saved') });
    onSaved();
  });
}
