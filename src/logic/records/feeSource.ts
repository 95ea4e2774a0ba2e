import type { SourceSnapshot } from './calculation';
import type { CostStructure } from './costStructure';
import type { PlatformProfile } from './platformProfile';

/** A platform profile, a cost structure or "No platform", in the form that the engine prices. */
export interface FeeSource {
  /** Null for "No platform". */
  id: string | null;
  snapshot: SourceSnapshot;
}

export const NO_PLATFORM_SOURCE: FeeSource = { id: null, snapshot: { type: 'none' } };

export function toPlatformSource({ id, name, badgeColor, fees }: PlatformProfile): FeeSource {
  return { id, snapshot: { type: 'platform', name, badgeColor, fees } };
}

export function toStructureSource({ id, name, badgeColor, lines }: CostStructure): FeeSource {
  return { id, snapshot: { type: 'custom', name, badgeColor, lines } };
}

export function requiresWeight(snapshot: SourceSnapshot): boolean {
  return snapshot.type === 'platform' && snapshot.fees.shipping !== undefined;
}
