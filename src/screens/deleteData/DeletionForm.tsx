import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/layout/Card';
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
      <Notice
        accent="red"
        title={t('account.deletion.warning')}
        message={t('account.deletion.exportFirst')}
        action={{ label: t('common.export'), onPress: () => router.push('/export') }}
      />
      <DeletionScope signedInEmail={isSignedIn ? account.email : null} />
    </Screen>
  );
}
