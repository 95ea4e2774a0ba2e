import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ProgressBar } from '../feedback/ProgressBar';
import { LoadingState } from '../feedback/QueryStates';
import { Screen } from '../layout/Screen';
import { Text } from '../text/Text';

interface ProgressScreenProps {
  title: string;
  label: string;
  /** From 0 to 1. Without it, a spinner replaces the bar. */
  fraction?: number;
}

export function ProgressScreen({ title, label, fraction }: ProgressScreenProps) {
  return (
    <Screen title={title}>
      <View testID="progress-screen" style={styles.container}>
        <View>
          {fraction === undefined ? (
            <LoadingState />
          ) : (
            <ProgressBar label={label} fraction={fraction} />
          )}
        </View>
        <Text aria-live="polite" tone="secondary" align="center">
          {label}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
});
