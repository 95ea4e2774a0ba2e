import { router } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useAccount, useAccountClient } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

export function OnboardingSignIn() {
  const { t } = useLocalizer();
  const { remote } = useAccountClient();
  const account = useAccount();

  if (!remote) return null;
  if (account?.sessionStatus === 'active') {
    return <Notice accent="green" message={t('account.signedInAs', { email: account.email })} />;
  }
  return (
    <Button variant="plain" label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
  );
}
