import Constants from 'expo-constants';

import { InfoRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { LegalRows } from '@/components/premium/LegalRows';
import { BrandMark } from '@/components/text/BrandMark';
import { useLocalizer, useServices } from '@/state/appContext';

export function AboutSection() {
  const { t } = useLocalizer();
  const { backendUrl } = useServices();
  return (
    <Section title={t('premium.about.title')}>
      <RowGroup>
        {backendUrl !== null && <LegalRows backendUrl={backendUrl} />}
        <InfoRow
          leading={<BrandMark size={22} />}
          title={t('premium.about.version', { version: Constants.expoConfig?.version })}
        />
      </RowGroup>
    </Section>
  );
}
