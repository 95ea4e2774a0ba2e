import { StyleSheet } from 'react-native';

import type { TextTone } from '@/theme/palette';

import { Icon, type IconName } from '../text/Icon';

import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  tone?: TextTone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={isDisabled ? 'secondary' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
