import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { hasCents } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DeleteDataSection } from './DeleteDataSection';
import { CurrencyRow, LanguageRow, RoundingRow } from './PreferenceRows';
import { PremiumSection } from './PremiumSection';

export function SettingsScreen() {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const hasRounding = hasCents(currency);
  return (
    <Screen isTab title={t('common.tabs.settings')}>
      <Section footnote={t(hasRounding ? 'settings.roundingNote' : 'settings.wholeUnitsNote')}>
        <RowGroup>
          <LanguageRow />
          <CurrencyRow />
          {hasRounding && <RoundingRow />}
        </RowGroup>
      </Section>
      <AccountSection />
      <PremiumSection />
      <DeleteDataSection />
      <AboutSection />
    </Screen>
  );
}
