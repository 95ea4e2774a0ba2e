import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Account } from '@/db/accountRepository';
import { useAccountClient, useAccountStatus } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';
import { useWriteAction } from '@/state/useWriteAction';

/** For a seller who has lost access to the address, or whose server never answers again. */
function EraseDeviceButton({ email }: { email: string }) {
  const { t } = useLocalizer();
  const erasure = useWriteAction(useAccountClient().eraseDevice);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('account.deletion.deviceOnly.action');
  return (
    <>
      <Button variant="plain" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={t('account.deletion.deviceOnly.message', { email })}
          confirmLabel={t('account.deletion.submitDevice')}
          onConfirm={erasure.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PendingDeletion({ account: { email, sessionStatus } }: { account: Account }) {
  const { t } = useLocalizer();
  const { remote } = useAccountClient();
  const { isRunning } = useAccountStatus();
  const isSignedIn = remote !== null && sessionStatus === 'active';

  return (
    <EmptyState
      icon="hourglass-outline"
      accent="orange"
      title={t(isRunning ? 'account.deletion.pending.running' : 'account.deletion.pending.title')}
      message={
        isSignedIn
          ? t('account.deletion.pending.message')
          : t('account.deletion.pending.signInMessage', { email })
      }
    >
      {isSignedIn ? (
        <Button label={t('common.retry')} isBusy={isRunning} onPress={remote.requestSync} />
      ) : (
        <Button label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
      )}
      {!isRunning && <EraseDeviceButton email={email} />}
    </EmptyState>
  );
}
