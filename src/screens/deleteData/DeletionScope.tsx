import { router } from 'expo-router';

import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/text/Icon';
import { useAccountClient } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

export function DeletionScope({ signedInEmail }: { signedInEmail: string | null }) {
  const { t } = useLocalizer();
  const { remote } = useAccountClient();
  const isSignedIn = signedInEmail !== null;
  return (
    <>
      <Section title={t('account.deletion.listTitle')}>
        <RowGroup>
          {isSignedIn && (
            <InfoRow
              leading={<Icon name="cloud-outline" tone="red" />}
              title={t('account.deletion.accountItem')}
              subtitle={signedInEmail}
            />
          )}
          <InfoRow
            leading={<Icon name="phone-portrait-outline" tone="red" />}
            title={t('account.deletion.deviceItem')}
            subtitle={t('account.deletion.deviceItemDetail')}
          />
        </RowGroup>
      </Section>
      <Section title={t('account.deletion.keptTitle')}>
        <RowGroup>
          {remote && !isSignedIn && (
            <ListRow
              icon="cloud-outline"
              title={t('account.deletion.accountCopy')}
              subtitle={t('account.deletion.signedOutNote')}
              onPress={() => router.push('/sign-in')}
            />
          )}
          <InfoRow
            icon="card-outline"
            title={t('account.deletion.subscription')}
            subtitle={t('account.deletion.subscriptionNote')}
          />
          {isSignedIn && (
            <InfoRow
              icon="tablet-portrait-outline"
              title={t('account.deletion.otherDevices')}
              subtitle={t('account.deletion.otherDevicesNote')}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
