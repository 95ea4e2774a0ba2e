import { StyleSheet } from 'react-native';

import type { Currency } from '@/logic/money/currency';
import type { LowerPrice } from '@/logic/pricing/suggestPrice';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface LowerPriceToggleProps {
  suggestedPrice: number;
  lowerPrice: LowerPrice;
  currency: Currency;
  isChosen: boolean;
  onToggle: () => void;
}

/** The form of LowerPriceNotice for a long list: compact, and a second tap reverts the choice. */
export function LowerPriceToggle({
  suggestedPrice,
  lowerPrice,
  currency,
  isChosen,
  onToggle,
}: LowerPriceToggleProps) {
  const { t, formatMoney } = useLocalizer();
  const palette = usePalette();
  return (
    <Touchable
      onPress={() => onToggle()}
      style={[styles.toggle, { backgroundColor: palette.tint.blue }]}
    >
      <Icon name={isChosen ? 'arrow-undo' : 'pricetag'} size={18} />
      <Column gap="xxs" isFlexible>
        <Text tone="blue" isStrong isNumeric>
          {isChosen
            ? t('catalog.lowerPrice.revert', { price: formatMoney(suggestedPrice, currency) })
            : t('pricing.usePrice', { price: formatMoney(lowerPrice.price, currency) })}
        </Text>
        {!isChosen && (
          <Text variant="footnote">{t(`catalog.lowerPrice.${lowerPrice.reason}`)}</Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
