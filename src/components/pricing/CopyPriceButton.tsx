import { setStringAsync } from 'expo-clipboard';

import type { Currency } from '@/logic/money/currency';
import { getThousandsMark } from '@/logic/money/formatNumber';
import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

import { IconButton } from '../controls/IconButton';
import { playSuccessHaptic } from '../feedback/haptics';

export function CopyPriceButton({ price, currency }: { price: number; currency: Currency }) {
  const { t, formatAmount, decimalMark } = useLocalizer();

  async function copyPrice() {
    // A marketplace's price field takes neither a symbol nor thousands marks.
    const text = formatAmount(price, currency).replaceAll(getThousandsMark(decimalMark), '');
    const isCopied = await setStringAsync(text).catch(() => false);
    if (!isCopied) {
      showToast({ message: t('result.copyFailed'), isError: true });
      return;
    }
    playSuccessHaptic();
    showToast({ message: t('result.copied', { price: text }) });
  }

  return (
    <IconButton icon="copy-outline" label={t('result.copy')} onPress={() => void copyPrice()} />
  );
}
