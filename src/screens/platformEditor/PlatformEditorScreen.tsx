import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useProfiles } from '@/state/useFeeSources';

import { NotFoundScreen } from '../root/NotFoundScreen';

import { ProfileEditor } from './ProfileEditor';

export const NEW_PROFILE_ID = 'new';

export function PlatformEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profiles = useProfiles();
  // Read once, so that a sync cannot replace or close the form while the seller is typing.
  const [profile] = useState(profiles.find((candidate) => candidate.id === id) ?? null);
  if (!profile && id !== NEW_PROFILE_ID) return <NotFoundScreen />;
  return <ProfileEditor profile={profile} />;
}
