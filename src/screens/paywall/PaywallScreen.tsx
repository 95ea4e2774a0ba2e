import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/components/layout/navigateBack';
import { useActivePlan } from '@/state/premium/useIsPremium';

import { getNewStructureHref } from '../structureEditor/structureRoutes';

import { ActivePlan } from './ActivePlan';
import { PlanOffer } from './PlanOffer';

/** Once Premium is active, the route parameter `next` opens a new structure ("editor") or goes "back". */
export function PaywallScreen() {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const activePlan = useActivePlan();
  const shouldContinue = useIsFocused() && activePlan !== undefined;

  useEffect(() => {
    if (!shouldContinue) return;
    if (next === 'editor') router.replace(getNewStructureHref());
    if (next === 'back') navigateBack();
  }, [shouldContinue, next]);

  return activePlan ? <ActivePlan plan={activePlan} /> : <PlanOffer />;
}
