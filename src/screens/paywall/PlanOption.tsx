import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { StatusTag } from '@/components/feedback/StatusTag';
import { Column } from '@/components/layout/Stack';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { StoreProduct } from '@/logic/premium/plans';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface PlanOptionProps {
  product: StoreProduct;
  savingPct: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ product, savingPct, isSelected, onPress }: PlanOptionProps) {
  const { t, formatPct } = useLocalizer();
  const palette = usePalette();
  const { plan, displayPrice } = product;
  const borderColor = isSelected ? palette.fill.blue : palette.card;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, { backgroundColor: palette.card, borderColor }]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'blue' : 'secondary'}
      />
      <Column gap="xxs" isFlexible>
        <View style={styles.line}>
          <Text variant="title">{t(`premium.plans.${plan}.name`)}</Text>
          <Text variant="title" tone="blue" isNumeric>
            {displayPrice}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="footnote" tone="secondary">
            {t(`premium.plans.${plan}.billing`)}
          </Text>
          {savingPct !== null && (
            <StatusTag accent="green" label={t('premium.saving', { pct: formatPct(savingPct) })} />
          )}
        </View>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    padding: spacing.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
