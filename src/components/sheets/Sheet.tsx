import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/state/appContext';
import { contentColumn, radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;

function useSlideAnimation(onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const [slideIn] = useState(() =>
    Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }),
  );
  const dragStartY = useRef(0);
  const [isPresented, setIsPresented] = useState(false);

  // iOS cannot present a modal in the frame that dismisses another, as when a menu opens a sheet.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  useEffect(() => {
    if (isPresented) slideIn.start();
  }, [isPresented, slideIn]);

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      dragStartY.current = nativeEvent.pageY;
    },
    onResponderMove: ({ nativeEvent }) =>
      translateY.setValue(Math.max(nativeEvent.pageY - dragStartY.current, 0)),
    onResponderRelease: ({ nativeEvent }) => {
      slideIn.start();
      if (nativeEvent.pageY - dragStartY.current > DISMISS_DRAG_DISTANCE) onClose();
    },
  };
  return { isPresented, translateY, dragHandlers };
}

/** The frame of every picker, filter and confirmation. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isPresented, translateY, dragHandlers } = useSlideAnimation(onClose);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: palette.sheet,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <View {...dragHandlers}>
            <View style={[styles.grabber, { backgroundColor: palette.separator }]} />
            <View style={styles.header}>
              <Text role="heading" aria-level={1} variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                tone="secondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grabber: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    marginTop: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
});
