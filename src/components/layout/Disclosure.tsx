import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/theme/tokens';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

import { Column } from './Stack';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  /** What the collapsed content amounts to. */
  summary?: string;
  isInitiallyExpanded?: boolean;
  /** Expands the content, so that an error inside it is visible. */
  hasError?: boolean;
}

/** It belongs in a RowGroup. */
export function Disclosure({
  title,
  summary,
  isInitiallyExpanded = false,
  hasError,
  children,
}: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Column gap="xxs" isFlexible>
          <Text variant="label" tone="blue">
            {title}
          </Text>
          {summary ? (
            <Text variant="footnote" tone="secondary" isNumeric>
              {summary}
            </Text>
          ) : null}
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

/** Spaces free-form content inside a Disclosure. Rows and fields do not need it. */
export function DisclosureBody({ children }: PropsWithChildren) {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.settingRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { gap: spacing.md, paddingBottom: spacing.lg },
});
