import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Icon } from '@/components/text/Icon';
import type { Account } from '@/db/accountRepository';
import { useAccountStatus, useRemoteAccount, useUnsentCount } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';
import { useWriteAction } from '@/state/useWriteAction';

const SYNC_STATE_ICONS = {
  syncing: { name: 'cloud-upload-outline', tone: 'blue' },
  synced: { name: 'cloud-done-outline', tone: 'green' },
  offline: { name: 'cloud-offline-outline', tone: 'orange' },
  updateRequired: { name: 'warning-outline', tone: 'orange' },
} as const;

function SyncStatusRow({ lastSyncAt }: Pick<Account, 'lastSyncAt'>) {
  const { t, formatDate } = useLocalizer();
  const { requestSync } = useRemoteAccount();
  const { isRunning, failure } = useAccountStatus();
  const unsentCount = useUnsentCount();
  const state = isRunning ? 'syncing' : (failure ?? 'synced');

  function getSubtitle(): string {
    if (state !== 'synced' && unsentCount > 0) {
      return t('account.sync.waiting', { count: unsentCount });
    }
    if (lastSyncAt === null) return t('account.sync.never');
    return t('account.sync.lastSync', { time: formatDate(lastSyncAt, 'PPp') });
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <View testID="sync-status" aria-live="polite">
          <InfoRow
            leading={<Icon {...SYNC_STATE_ICONS[state]} />}
            title={t(`account.sync.${state}`)}
            subtitle={getSubtitle()}
          />
        </View>
      </Column>
      <IconButton
        icon="sync-outline"
        label={t('account.sync.now')}
        isDisabled={isRunning}
        onPress={requestSync}
      />
    </Row>
  );
}

function SignOutRow() {
  const { t } = useLocalizer();
  const signOut = useWriteAction(useRemoteAccount().signOut);
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="blue"
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={
            unsentCount > 0
              ? t('account.signOut.unsent', { count: unsentCount })
              : t('account.signOut.message')
          }
          confirmLabel={t('account.signOut.action')}
          confirmVariant="primary"
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SignedInRows({ account }: { account: Account }) {
  const { t } = useLocalizer();
  const { rejectedCount } = useAccountStatus();
  return (
    <>
      <RowGroup>
        <InfoRow icon="person-circle-outline" title={account.email} />
        <SyncStatusRow lastSyncAt={account.lastSyncAt} />
        <SignOutRow />
      </RowGroup>
      {rejectedCount > 0 && (
        <Notice accent="orange" message={t('account.sync.rejected', { count: rejectedCount })} />
      )}
    </>
  );
}
