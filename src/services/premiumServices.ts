import type { ComponentType } from 'react';

import type { Billing } from './billing';

export interface AdSlotProps {
  placement: 'result' | 'history';
}

export interface PremiumServices {
  billing: Billing;
  /** Draws one banner. It is mounted only for a free seller who has granted consent. */
  AdSlot: ComponentType<AdSlotProps>;
}
