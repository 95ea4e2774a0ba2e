import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/components/layout/navigateBack';
import { useLocalizer } from '@/state/appContext';
import { useActivePlan } from '@/state/premium/useIsPremium';
import { showToast } from '@/state/toastStore';

import { getNewStructureHref } from '../structureEditor/structureRoutes';

import { ActivePlan } from './ActivePlan';
import { PlanOffer } from './PlanOffer';

/** The route parameter `next` is where to go once Premium is active: "editor" or "back". */
export function PaywallScreen() {
  const { t } = useLocalizer();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const activePlan = useActivePlan();
  const isFocused = useIsFocused();
  const shouldContinue =
    isFocused && activePlan !== undefined && (next === 'editor' || next === 'back');

  useEffect(() => {
    if (!shouldContinue) return;
    showToast({ message: t('premium.welcome') });
    if (next === 'editor') router.replace(getNewStructureHref());
    else navigateBack();
  }, [shouldContinue, next, t]);

  return activePlan ? <ActivePlan plan={activePlan} /> : <PlanOffer />;
}
