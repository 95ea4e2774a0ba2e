import { ScrollView, StyleSheet } from 'react-native';

import { SwitchRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

import { setWriteFailing, useDatabaseFaultStore } from '../browser/sqlConnection';

import { BackendSection } from './BackendSection';
import { BillingSection } from './BillingSection';
import { SampleDataSection } from './SampleDataSection';

export function DevPanel() {
  const isWriteFailing = useDatabaseFaultStore((state) => state.isWriteFailing);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="title">Dev panel (Alt+D)</Text>
      <SampleDataSection />
      <BackendSection />
      <BillingSection />
      <Section title="Local database">
        <RowGroup>
          <SwitchRow title="Fail every write" isOn={isWriteFailing} onChange={setWriteFailing} />
        </RowGroup>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.lg } });
