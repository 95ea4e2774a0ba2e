import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { HelpButton } from '@/components/sheets/HelpButton';
import { clearProduct } from '@/logic/calculator/draft';
import { useLocalizer } from '@/state/appContext';
import { getDraft, updateDraft } from '@/state/draftStore';
import { showToast } from '@/state/toastStore';
import { useDraftPricer } from '@/state/useDraftPricer';
import { useSettings } from '@/state/useSettings';

import { CalculatorForm } from './CalculatorForm';
import { LivePriceCard, LiveStickyBar } from './LivePriceCard';

const HELP_TOPICS = ['marginVsMarkup', 'bands', 'weight'] as const;

// The children subscribe to the draft themselves, so a keystroke does not re-render the screen.
export function CalculatorScreen() {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const priceDraft = useDraftPricer();
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);

  function openResult() {
    const { quote } = priceDraft(getDraft(currency));
    const isValid = quote?.status === 'priced' || quote?.status === 'impossible';
    Keyboard.dismiss();
    setHasFailedSubmit(!isValid);
    if (isValid) router.navigate('/result');
    else showToast({ message: t('common.checkFields'), isError: true });
  }

  function startNewProduct() {
    const previousDraft = getDraft(currency);
    updateDraft(currency, clearProduct(previousDraft));
    setHasFailedSubmit(false);
    showToast({
      message: t('calculator.cleared'),
      action: { label: t('common.undo'), onPress: () => updateDraft(currency, previousDraft) },
    });
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.calculator')}
      actions={
        <>
          <IconButton
            icon="refresh-outline"
            label={t('calculator.clear')}
            onPress={startNewProduct}
          />
          <HelpButton topics={HELP_TOPICS} />
        </>
      }
      stickyBar={<LiveStickyBar priceDraft={priceDraft} />}
      footer={<Button label={t('calculator.calculate')} onPress={openResult} />}
    >
      <LivePriceCard priceDraft={priceDraft} />
      <CalculatorForm priceDraft={priceDraft} isSubmitted={hasFailedSubmit} />
    </Screen>
  );
}
