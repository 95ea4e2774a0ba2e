import { router } from 'expo-router';

import { ListRow } from '@/components/controls/ListRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { HelpButton } from '@/components/sheets/HelpButton';
import type { StarterId } from '@/logic/structures/starters';
import { useLocalizer } from '@/state/appContext';
import { useStructures } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

import { StarterList } from '../structureEditor/StarterList';
import { getNewStructureHref } from '../structureEditor/structureRoutes';

import { StructureItem } from './StructureItem';

const HELP_TOPICS = ['costLines'] as const;

function openNewStructure(starterId?: StarterId) {
  router.push(getNewStructureHref(starterId));
}

export function StructureList() {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const allStructures = useStructures();
  const structures = allStructures.filter((structure) => structure.currency === currency);
  const hiddenCount = allStructures.length - structures.length;

  return (
    <Screen isTab title={t('common.tabs.structures')} actions={<HelpButton topics={HELP_TOPICS} />}>
      {structures.length === 0 ? (
        <EmptyState
          icon="layers-outline"
          title={t('structures.emptyTitle')}
          message={t('structures.emptyMessage')}
          action={{ label: t('structures.new'), onPress: openNewStructure }}
        />
      ) : (
        <RowGroup>
          {structures.map((structure) => (
            <StructureItem key={structure.id} structure={structure} />
          ))}
          <ListRow icon="add" tone="blue" title={t('structures.new')} onPress={openNewStructure} />
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Notice accent="blue" message={t('structures.otherCurrencies', { count: hiddenCount })} />
      )}
      <StarterList currency={currency} onSelect={openNewStructure} />
    </Screen>
  );
}
