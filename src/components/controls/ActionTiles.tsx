import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Row } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

export interface IconAction extends ButtonAction {
  icon: IconName;
  isDestructive?: boolean;
}

/** Two or three secondary actions side by side. */
export function ActionTiles({ actions }: { actions: readonly IconAction[] }) {
  const palette = usePalette();
  return (
    <Row gap="sm" align="stretch">
      {actions.map(({ icon, label, onPress, isDestructive }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[styles.tile, { backgroundColor: palette.card }]}
        >
          <Icon name={icon} tone={isDestructive ? 'red' : 'blue'} />
          <Text variant="footnote" tone={isDestructive ? 'red' : 'blue'} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
