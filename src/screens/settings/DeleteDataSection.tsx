import { router } from 'expo-router';

import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useAccountStatus } from '@/state/account/useAccount';
import { useLocalizer } from '@/state/appContext';

export function DeleteDataSection() {
  const { t } = useLocalizer();
  const { deletionOutcome } = useAccountStatus();
  return (
    <Section>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="red"
          title={t('account.deletion.title')}
          onPress={() => router.push('/delete-data')}
        />
      </RowGroup>
      {/* A pending deletion can complete while its screen is closed. */}
      {deletionOutcome === 'accountDeleted' && (
        <Notice accent="green" message={t('account.deletion.done.accountDeleted')} />
      )}
    </Section>
  );
}
