import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { InfoRow } from '@/components/controls/ListRow';
import { TextField } from '@/components/fields/TextField';
import { Card, RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { emailSchema } from '@/logic/records/api';
import { useAccount } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

import { StepHeading } from './StepHeading';
import { useCodeRequest, type SentCode } from './useCodeRequest';

const BENEFITS = [
  { key: 'backup', icon: 'cloud-done-outline' },
  { key: 'devices', icon: 'sync-outline' },
] as const;

interface EmailStepProps {
  /** Set after "Use another e-mail". */
  previousCode: SentCode | null;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ previousCode, onSent }: EmailStepProps) {
  const { t } = useLocalizer();
  const account = useAccount();
  const isForDeletion = account?.isDeletionPending ?? false;
  const [text, setText] = useState(previousCode?.email ?? account?.email ?? '');
  const [error, setError] = useState<string>();
  const codeRequest = useCodeRequest({ onSent, onError: setError });

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  function submitEmail() {
    const { data: email } = emailSchema.safeParse(text);
    setError(email ? undefined : t('account.email.invalid'));
    if (!email) return;
    // The server would refuse a second code this soon, and the first one is still valid.
    if (email === previousCode?.email) onSent(previousCode);
    else codeRequest.run(email);
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.email.submit')}
          isBusy={codeRequest.isRunning}
          onPress={submitEmail}
        />
      }
    >
      <StepHeading
        title={t(isForDeletion ? 'account.email.deletionTitle' : 'account.email.title')}
        message={t(isForDeletion ? 'account.email.deletionMessage' : 'account.email.message')}
      />
      <Card>
        <TextField
          label={t('account.email.label')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
          autoFocus={!isForDeletion}
          readOnly={isForDeletion}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          hint={isForDeletion ? undefined : t('account.email.hint')}
          error={error}
        />
      </Card>
      {!isForDeletion && (
        <RowGroup>
          {BENEFITS.map(({ key, icon }) => (
            <InfoRow
              key={key}
              icon={icon}
              title={t(`account.benefits.${key}.title`)}
              subtitle={t(`account.benefits.${key}.detail`)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
