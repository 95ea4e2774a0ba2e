import { ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import type { IconName } from '@/components/text/Icon';
import { localizeStarter } from '@/i18n/describeStructures';
import type { SaleCurrency } from '@/logic/money/currency';
import { STARTER_IDS, type StarterId } from '@/logic/structures/starters';
import { useLocalizer } from '@/state/appContext';

const STARTER_ICONS: Record<StarterId, IconName> = {
  social: 'chatbubbles-outline',
  shop: 'card-outline',
  webStore: 'globe-outline',
};

interface StarterListProps {
  currency: SaleCurrency;
  onSelect: (starterId: StarterId) => void;
}

export function StarterList({ currency, onSelect }: StarterListProps) {
  const localizer = useLocalizer();
  return (
    <Section title={localizer.t('structures.startersTitle')}>
      <RowGroup>
        {STARTER_IDS.map((starterId) => {
          const { name, lines } = localizeStarter(starterId, currency, localizer);
          return (
            <ListRow
              key={starterId}
              icon={STARTER_ICONS[starterId]}
              title={name}
              subtitle={lines.map(({ label }) => label).join(' · ')}
              onPress={() => onSelect(starterId)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
