import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { SourceListItem } from '@/components/pricing/SourceListItem';
import { deleteStructure, saveStructure } from '@/db/structureRepository';
import { summarizeCostLines } from '@/i18n/describeStructures';
import { MAX_SOURCE_NAME_LENGTH } from '@/logic/limits';
import type { CostStructure } from '@/logic/records/costStructure';
import { appendNameSuffix } from '@/logic/records/parseName';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { useWriteAction } from '@/state/useWriteAction';

export function StructureItem({ structure }: { structure: CostStructure }) {
  const localizer = useLocalizer();
  const database = useDatabase();
  const { id, name, lines, currency } = structure;

  const duplicateAction = useWriteAction(() => {
    const copyName = appendNameSuffix(
      name,
      localizer.t('common.copySuffix'),
      MAX_SOURCE_NAME_LENGTH,
    );
    return saveStructure(database, { ...structure, id: randomUUID(), name: copyName }, Date.now());
  });
  const deleteAction = useWriteAction(() => deleteStructure(database, id, Date.now()));

  return (
    <SourceListItem
      source={structure}
      summary={summarizeCostLines(lines, currency, localizer)}
      onEdit={() => router.push({ pathname: '/structure/[id]', params: { id } })}
      onDuplicate={duplicateAction.run}
      onDelete={deleteAction.run}
    />
  );
}
