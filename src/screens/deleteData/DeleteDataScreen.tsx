import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/QueryStates';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { useAccount, useAccountStatus } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

import { DeletionForm } from './DeletionForm';
import { PendingDeletion } from './PendingDeletion';

function DeletionProgress() {
  const { t } = useLocalizer();
  const account = useAccount();
  const { deletionOutcome } = useAccountStatus();

  if (deletionOutcome) {
    return (
      <EmptyState
        icon="checkmark"
        accent="green"
        title={t('account.deletion.done.title')}
        message={t(`account.deletion.done.${deletionOutcome}`)}
        action={{ label: t('common.done'), onPress: navigateBack }}
      />
    );
  }
  return account?.isDeletionPending ? <PendingDeletion account={account} /> : <LoadingState />;
}

export function DeleteDataScreen() {
  const { t } = useLocalizer();
  const account = useAccount();
  const [isRequested, setIsRequested] = useState(account?.isDeletionPending ?? false);

  if (!isRequested) return <DeletionForm onRequested={() => setIsRequested(true)} />;
  return (
    <Screen title={t('account.deletion.title')}>
      <DeletionProgress />
    </Screen>
  );
}
