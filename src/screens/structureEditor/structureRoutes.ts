import type { Href } from 'expo-router';

import type { StarterId } from '@/logic/structures/starters';

export const NEW_STRUCTURE_ID = 'new';

export function getNewStructureHref(starter?: StarterId): Href {
  return { pathname: '/structure/[id]', params: { id: NEW_STRUCTURE_ID, starter } };
}
