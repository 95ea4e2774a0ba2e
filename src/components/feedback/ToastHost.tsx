import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { dismissToast, useToastStore, type Toast } from '@/state/toastStore';
import { DARK_PALETTE } from '@/theme/palette';
import { radius, size, spacing } from '@/theme/tokens';
import { PaletteContext } from '@/theme/usePalette';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

function ToastBar({ toast }: { toast: Toast }) {
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function runAction() {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, action ? styles.interactive : styles.passive]}>
      <View testID="toast" role={isError ? 'alert' : 'status'} style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          tone={isError ? 'red' : 'green'}
        />
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text tone="blue" isStrong>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** The toast is dark in both color schemes, so that it stands out from the cards. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return (
    <PaletteContext value={DARK_PALETTE}>{toast && <ToastBar toast={toast} />}</PaletteContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    alignItems: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    minHeight: size.settingRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    backgroundColor: DARK_PALETTE.separator,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingLeft: spacing.sm },
});
