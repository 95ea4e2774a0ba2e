import { router } from 'expo-router';

import { useLocalizer } from '@/state/appContext';

import { EmptyState } from '../feedback/EmptyState';

/** For a screen that prices the draft and was opened, by a link, before the draft was valid. */
export function IncompleteDraftState() {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="calculator-outline"
      title={t('result.incompleteTitle')}
      message={t('calculator.emptyHint')}
      action={{ label: t('result.editInputs'), onPress: () => router.dismissTo('/') }}
    />
  );
}
