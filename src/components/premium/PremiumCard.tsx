import type { PropsWithChildren } from 'react';

import { PREMIUM_PALETTE } from '@/theme/premiumPalette';
import { PaletteContext } from '@/theme/usePalette';

import { Card } from '../layout/Card';

export function PremiumCard({ children }: PropsWithChildren) {
  return (
    <PaletteContext value={PREMIUM_PALETTE}>
      <Card>{children}</Card>
    </PaletteContext>
  );
}
