import { secondsInMinute } from 'date-fns/constants';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import type { SignInOutcome } from '@/account/signIn';
import { findCode, normalizeCodeInput } from '@/account/signInCode';
import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Card, RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { describeSignInFailure } from '@/i18n/describeSignInFailure';
import { SIGN_IN_CODE_LENGTH } from '@/logic/records/apiLimits';
import { useAccount, useRemoteAccount } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';
import { useWriteAction } from '@/state/useWriteAction';

import { CodeField } from './CodeField';
import { ResendRow } from './ResendRow';
import { StepHeading } from './StepHeading';
import { useCodeRequest, type SentCode } from './useCodeRequest';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
  onVerified: (outcome: SignInOutcome) => void;
}

export function CodeStep({ sentCode, onResent, onChangeEmail, onVerified }: CodeStepProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const remote = useRemoteAccount();
  const account = useAccount();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  const verification = useWriteAction(async (completeCode: string) => {
    setError(undefined);
    const result = await remote.signIn(sentCode, completeCode);
    if (result.ok) {
      onVerified(result.value);
      return;
    }
    setError(describeSignInFailure(result.error, localizer));
    if (result.error.code === 'wrong_code') setCode('');
  });

  const codeRequest = useCodeRequest({
    onError: setError,
    onSent(newCode) {
      setCode('');
      setError(undefined);
      showToast({ message: t('account.code.resent') });
      onResent(newCode);
    },
  });

  function changeCode(text: string) {
    const newCode = normalizeCodeInput(text);
    // A ninth digit must not use up another attempt.
    if (newCode === code) return;
    setCode(newCode);
    setError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.run(newCode);
  }

  function submitCode() {
    if (code.length === SIGN_IN_CODE_LENGTH) verification.run(code);
    else setError(t('account.code.incomplete', { length: SIGN_IN_CODE_LENGTH }));
  }

  async function pasteCode() {
    // The seller can deny access to the clipboard.
    const pastedCode = findCode(await getStringAsync().catch(() => ''));
    if (pastedCode) changeCode(pastedCode);
    else setError(t('account.code.nothingToPaste'));
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button label={t('account.signIn')} isBusy={verification.isRunning} onPress={submitCode} />
      }
    >
      <StepHeading
        title={t('account.code.title')}
        message={t('account.code.message', { email: sentCode.email })}
      />
      <Card>
        <CodeField
          code={code}
          hint={t('account.code.hint', {
            minutes: Math.floor(sentCode.expiresInSeconds / secondsInMinute),
          })}
          error={error}
          onChangeText={changeCode}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          tone="blue"
          title={t('account.code.paste')}
          onPress={() => void pasteCode()}
        />
        <ResendRow
          key={sentCode.challengeId}
          resendAt={sentCode.resendAt}
          onResend={() => codeRequest.run(sentCode.email)}
        />
        {!account?.isDeletionPending && (
          <ListRow
            icon="mail-outline"
            tone="blue"
            title={t('account.code.changeEmail')}
            onPress={onChangeEmail}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
