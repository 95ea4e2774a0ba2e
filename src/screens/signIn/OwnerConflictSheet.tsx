import { useState } from 'react';

import type { OwnerChoice } from '@/account/accountClient';
import type { OwnerConflict } from '@/account/signIn';
import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { reportError } from '@/services/crashReporter';
import { useRemoteAccount } from '@/state/account/useAccount';
import { useLocalizer, useServices } from '@/state/appContext';
import { useWriteAction } from '@/state/useWriteAction';

interface OwnerConflictSheetProps {
  conflict: OwnerConflict;
  onResolved: (choice: OwnerChoice) => void;
}

export function OwnerConflictSheet({ conflict, onResolved }: OwnerConflictSheetProps) {
  const { t } = useLocalizer();
  const { crashReporter } = useServices();
  const remote = useRemoteAccount();
  const [hasFailed, setHasFailed] = useState(false);
  const { ownerEmail, unsentCount } = conflict;
  const { email } = conflict.issuedSession;
  // An address gets a new account id only when its previous account no longer exists.
  const isOwnerDeleted = ownerEmail === email;

  const resolution = useWriteAction(async (choice: OwnerChoice) => {
    try {
      await remote.resolveOwnerConflict(conflict, choice);
      onResolved(choice);
    } catch (error) {
      reportError(crashReporter, 'account', error);
      setHasFailed(true);
    }
  });

  function describeErase(): string {
    if (isOwnerDeleted) return t('account.conflict.eraseAllDetail');
    if (unsentCount === 0) return t('account.conflict.eraseDetail');
    return t('account.conflict.eraseUnsent', { count: unsentCount });
  }

  return (
    <Sheet
      title={t('account.conflict.title')}
      onClose={() => resolution.run('cancel')}
      footer={
        <Button
          variant="plain"
          label={t('common.cancel')}
          isBusy={resolution.isRunning}
          onPress={() => resolution.run('cancel')}
        />
      }
    >
      <Text tone="secondary">
        {isOwnerDeleted
          ? t('account.conflict.sameEmailMessage', { email })
          : t('account.conflict.message', { owner: ownerEmail, email })}
      </Text>
      {hasFailed && <Notice accent="red" message={t('common.writeFailed')} />}
      <RowGroup>
        <ListRow
          icon="copy-outline"
          tone="blue"
          title={t('account.conflict.copy')}
          subtitle={t('account.conflict.copyDetail')}
          onPress={() => resolution.run('copy')}
        />
        <ListRow
          icon="trash-outline"
          tone="red"
          title={t('account.conflict.erase')}
          subtitle={describeErase()}
          onPress={() => resolution.run('erase')}
        />
      </RowGroup>
    </Sheet>
  );
}
