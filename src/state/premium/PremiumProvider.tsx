import type { PropsWithChildren } from 'react';

export function PremiumProvider({ children }: PropsWithChildren) {
  return children;
}
