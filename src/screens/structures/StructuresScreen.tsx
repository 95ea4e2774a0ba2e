import { useIsPremium } from '@/state/premium/useIsPremium';

import { LockedStructures } from './LockedStructures';
import { StructureList } from './StructureList';

export function StructuresScreen() {
  return useIsPremium() ? <StructureList /> : <LockedStructures />;
}
