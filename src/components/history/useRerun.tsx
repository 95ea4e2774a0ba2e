import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { updateSettings } from '@/db/settingsRepository';
import { resolveDecimalMark } from '@/i18n/resolveLocale';
import { createRerunDraft, type SourceChoice } from '@/logic/calculator/draft';
import { foldText } from '@/logic/foldText';
import type { Calculation } from '@/logic/records/calculation';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { getDraft, updateDraft } from '@/state/draftStore';
import { useIsPremium } from '@/state/premium/useIsPremium';
import { showToast } from '@/state/toastStore';
import { useSettings } from '@/state/useSettings';
import { useSourceLookup } from '@/state/useSourceLookup';
import { useWriteAction } from '@/state/useWriteAction';

import { ConfirmSheet } from '../sheets/ConfirmSheet';

import { UnavailableSourceSheet, type UnavailableReason } from './UnavailableSourceSheet';

interface RerunPrompt {
  calculation: Calculation;
  reason: 'otherCurrency' | UnavailableReason;
}

interface Rerun {
  /** Opens the Calculator with the saved inputs and today's fees, asking first where it cannot. */
  startRerun: (calculation: Calculation) => void;
  rerunSheet: ReactNode;
}

function useOpenCalculator() {
  const { t, language } = useLocalizer();
  const deviceLocales = useLocales();

  return (calculation: Calculation, sourceChoice: SourceChoice) => {
    const { currency, productName } = calculation;
    // The decimal mark can depend on the currency, which may have been switched a moment ago.
    const decimalMark = resolveDecimalMark(language, currency, deviceLocales);
    const replacedDraft = getDraft(currency);
    updateDraft(currency, createRerunDraft(calculation, sourceChoice, decimalMark));

    const isOtherProduct = foldText(replacedDraft.productName) !== foldText(productName);
    if (isOtherProduct && replacedDraft.productCost !== '') {
      showToast({
        message: t('product.rerun.draftReplaced'),
        action: { label: t('common.undo'), onPress: () => updateDraft(currency, replacedDraft) },
      });
    }
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  };
}

export function useRerun(): Rerun {
  const { t } = useLocalizer();
  const database = useDatabase();
  const settings = useSettings();
  const isPremium = useIsPremium();
  const findSource = useSourceLookup();
  const openCalculator = useOpenCalculator();
  const [prompt, setPrompt] = useState<RerunPrompt | null>(null);

  function rerunWithCurrentFees(calculation: Calculation) {
    const { sourceId, sourceType } = calculation;
    if (sourceType === 'custom' && !isPremium) setPrompt({ calculation, reason: 'locked' });
    else if (!findSource(sourceId)) setPrompt({ calculation, reason: 'deleted' });
    else openCalculator(calculation, { type: 'current', id: sourceId });
  }

  const switchCurrency = useWriteAction(async (calculation: Calculation) => {
    await updateSettings(database, { currency: calculation.currency });
    rerunWithCurrentFees(calculation);
  });

  function startRerun(calculation: Calculation) {
    if (calculation.currency === settings.currency) rerunWithCurrentFees(calculation);
    else setPrompt({ calculation, reason: 'otherCurrency' });
  }

  if (!prompt) return { startRerun, rerunSheet: null };

  const { calculation, reason } = prompt;
  const currencies = { saved: calculation.currency, current: settings.currency };
  const rerunSheet =
    reason === 'otherCurrency' ? (
      <ConfirmSheet
        title={t('product.rerun.otherCurrency.title', currencies)}
        message={t('product.rerun.otherCurrency.message', currencies)}
        confirmLabel={t('product.rerun.otherCurrency.confirm', currencies)}
        confirmVariant="primary"
        onConfirm={() => switchCurrency.run(calculation)}
        onClose={() => setPrompt(null)}
      />
    ) : (
      <UnavailableSourceSheet
        source={{ id: calculation.sourceId, snapshot: calculation.sourceSnapshot }}
        reason={reason}
        onChoose={(sourceChoice) => openCalculator(calculation, sourceChoice)}
        onClose={() => setPrompt(null)}
      />
    );
  return { startRerun, rerunSheet };
}
