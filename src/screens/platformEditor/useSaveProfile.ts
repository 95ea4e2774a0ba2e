import { saveProfile, type ProfileContent } from '@/db/profileRepository';
import type { PlatformProfile } from '@/logic/records/platformProfile';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { updateDraft } from '@/state/draftStore';
import { showToast } from '@/state/toastStore';
import { useWriteAction, type WriteAction } from '@/state/useWriteAction';

/** `previousProfile` is null for a new profile, which becomes the calculator's platform. */
export function useSaveProfile(
  previousProfile: PlatformProfile | null,
  onSaved: () => void,
): WriteAction<[ProfileContent]> {
  const { t } = useLocalizer();
  const database = useDatabase();
  return useWriteAction(async (profile: ProfileContent) => {
    await saveProfile(database, profile, Date.now());
    if (!previousProfile) {
      updateDraft(profile.currency, { sourceChoice: { type: 'current', id: profile.id } });
    }
    showToast({ message: t('platformEditor.saved') });
    onSaved();
  });
}
