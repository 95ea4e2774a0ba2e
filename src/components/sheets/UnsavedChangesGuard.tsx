import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { useLocalizer } from '@/state/appContext';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
  /** Leaves the screen. It is called once `isSaved` has disabled the guard. */
  onSaved: () => void;
}

/** Asks before a back button or gesture leaves an editor that has unsaved changes. */
export function UnsavedChangesGuard({ hasChanges, isSaved, onSaved }: UnsavedChangesGuardProps) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const handleSaved = useEffectEvent(() => onSaved());
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
