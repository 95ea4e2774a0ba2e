import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { STARTER_IDS } from '@/logic/structures/starters';
import { useStructures } from '@/state/useFeeSources';

import { NotFoundScreen } from '../root/NotFoundScreen';

import { StructureEditor } from './StructureEditor';
import { NEW_STRUCTURE_ID } from './structureRoutes';

export function StructureEditorScreen() {
  const { id, starter } = useLocalSearchParams<{ id: string; starter?: string }>();
  const structures = useStructures();
  // Held in state, so that the form outlives a deletion that arrives by sync.
  const [structure] = useState(structures.find((candidate) => candidate.id === id) ?? null);
  if (structure) return <StructureEditor structure={structure} />;

  const starterId = STARTER_IDS.find((candidate) => candidate === starter);
  if (id !== NEW_STRUCTURE_ID || starter !== starterId) return <NotFoundScreen />;
  return <StructureEditor structure={null} starterId={starterId} />;
}
