import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { OwnerConflict, SignInOutcome } from '@/account/signIn';
import { EmptyState } from '@/components/feedback/EmptyState';
import { playSuccessHaptic } from '@/components/feedback/haptics';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { useAccount, useAccountClient } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { OwnerConflictSheet } from './OwnerConflictSheet';
import type { SentCode } from './useCodeRequest';

function SignInSteps() {
  const navigation = useNavigation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isChangingEmail, setIsChangingEmail] = useState(false);
  const [conflict, setConflict] = useState<OwnerConflict | null>(null);

  function showCodeStep(newCode: SentCode) {
    setSentCode(newCode);
    setIsChangingEmail(false);
  }

  function closeScreen() {
    // The seller can go back while the request is still running.
    if (navigation.isFocused()) navigateBack();
  }

  function handleVerified(outcome: SignInOutcome) {
    Keyboard.dismiss();
    if (outcome.type === 'ownerConflict') {
      setConflict(outcome.conflict);
      return;
    }
    playSuccessHaptic();
    closeScreen();
  }

  if (!sentCode || isChangingEmail) {
    return <EmailStep previousCode={sentCode} onSent={showCodeStep} />;
  }
  return (
    <>
      <CodeStep
        sentCode={sentCode}
        onResent={showCodeStep}
        onChangeEmail={() => setIsChangingEmail(true)}
        onVerified={handleVerified}
      />
      {conflict && <OwnerConflictSheet conflict={conflict} onResolved={closeScreen} />}
    </>
  );
}

export function SignInScreen() {
  const { t } = useLocalizer();
  const { remote } = useAccountClient();
  const account = useAccount();
  if (remote && account?.sessionStatus !== 'active') return <SignInSteps />;

  const action = { label: t('common.done'), onPress: navigateBack };
  return (
    <Screen title={t('account.signIn')}>
      {remote && account ? (
        <EmptyState
          icon="checkmark"
          accent="green"
          title={t('account.section')}
          message={t('account.signedInAs', { email: account.email })}
          action={action}
        />
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('account.unavailable.title')}
          message={t('account.unavailable.message')}
          action={action}
        />
      )}
    </Screen>
  );
}
