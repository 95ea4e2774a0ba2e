import { router } from 'expo-router';

import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/text/Icon';
import type { Account } from '@/db/accountRepository';
import { useAccount, useAccountClient } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

import { SignedInRows } from './SignedInRows';

function UnavailableRow() {
  const { t } = useLocalizer();
  return (
    <RowGroup>
      <InfoRow
        icon="phone-portrait-outline"
        title={t('account.unavailable.title')}
        subtitle={t('account.unavailable.message')}
      />
    </RowGroup>
  );
}

function PendingDeletionRow({ account: { email, sessionStatus } }: { account: Account }) {
  const { t } = useLocalizer();
  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="hourglass-outline" tone="orange" />}
        title={t('account.deletion.pending.title')}
        subtitle={
          sessionStatus === 'active'
            ? t('account.deletion.pending.summary')
            : t('account.deletion.pending.signInMessage', { email })
        }
        onPress={() => router.push('/delete-data')}
      />
    </RowGroup>
  );
}

function SignInRow({ account }: { account: Account | null }) {
  const { t } = useLocalizer();
  const isExpired = account?.sessionStatus === 'expired';
  return (
    <>
      {isExpired && <Notice accent="orange" message={t('account.sessionExpired')} />}
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          title={t(isExpired ? 'account.signInAgain' : 'account.signIn')}
          subtitle={
            account
              ? t('account.signedOutNote', { email: account.email })
              : t('account.signInBenefit')
          }
          onPress={() => router.push('/sign-in')}
        />
      </RowGroup>
    </>
  );
}

function AccountRows() {
  const { remote } = useAccountClient();
  const account = useAccount();
  if (!remote) return <UnavailableRow />;
  if (account?.isDeletionPending) return <PendingDeletionRow account={account} />;
  if (account?.sessionStatus === 'active') return <SignedInRows account={account} />;
  return <SignInRow account={account} />;
}

export function AccountSection() {
  const { t } = useLocalizer();
  return (
    <Section title={t('account.section')}>
      <AccountRows />
    </Section>
  );
}
