import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { TextField } from '@/components/fields/TextField';
import { Card, RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { foldText } from '@/logic/foldText';
import { useAccount, useAccountClient } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';
import { useWriteAction } from '@/state/useWriteAction';

import { DeletionScope } from './DeletionScope';

export function DeletionForm({ onRequested }: { onRequested: () => void }) {
  const { t } = useLocalizer();
  const { remote, eraseDevice } = useAccountClient();
  const account = useAccount();
  const [typedWord, setTypedWord] = useState('');
  const word = t('account.deletion.word');
  const isSignedIn = remote !== null && account?.sessionStatus === 'active';

  const deletion = useWriteAction(async () => {
    await (isSignedIn ? remote.requestDeletion() : eraseDevice());
    onRequested();
  });

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <Card>
            <TextField
              label={t('account.deletion.confirmLabel', { word })}
              value={typedWord}
              onChangeText={setTypedWord}
              autoCapitalize="characters"
              autoCorrect={false}
              hint={t('account.deletion.warning')}
            />
          </Card>
          <Button
            variant="destructive"
            label={t(
              isSignedIn ? 'account.deletion.submitAccount' : 'account.deletion.submitDevice',
            )}
            isDisabled={foldText(typedWord) !== foldText(word)}
            isBusy={deletion.isRunning}
            onPress={deletion.run}
          />
        </>
      }
    >
      <DeletionScope signedInEmail={isSignedIn ? account.email : null} />
      <RowGroup>
        <ListRow
          icon="share-outline"
          title={t('account.deletion.exportFirst')}
          onPress={() => router.push('/export')}
        />
      </RowGroup>
    </Screen>
  );
}
