import { useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { ToastHost } from '../feedback/ToastHost';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** The scroll offset at which the price in a screen's first card leaves the viewport. */
const STICKY_BAR_OFFSET = 80;

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Pinned below the content and above the keyboard. It never covers the content. */
  footer?: ReactNode;
  /** Shown under the header once the first card has scrolled away. */
  stickyBar?: ReactNode;
  /** Set when `children` is a list that scrolls itself. */
  hasOwnScrollView?: boolean;
}

export function Screen({
  title,
  isTab,
  actions,
  footer,
  stickyBar,
  hasOwnScrollView,
  children,
}: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const { scrollRef, recordOffset } = useFocusedInputScroll(isFocused);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function handleScroll(offset: number) {
    recordOffset(offset);
    setIsScrolled(offset > STICKY_BAR_OFFSET);
  }

  return (
    <View role="main" style={[styles.fill, safeAreaPadding, { backgroundColor: palette.page }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={actions} />}
        <View style={styles.fill}>
          {hasOwnScrollView ? (
            <View style={[styles.fill, contentColumn]}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              scrollEventThrottle={16}
              onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
            >
              {children}
            </ScrollView>
          )}
          {isScrolled && stickyBar && <View style={styles.stickyBar}>{stickyBar}</View>}
          {isFocused && <ToastHost />}
        </View>
        {footer && (
          <View style={[styles.footer, { borderTopColor: palette.separator }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    gap: spacing.lg,
  },
  stickyBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
