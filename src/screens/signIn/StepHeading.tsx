import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { spacing } from '@/theme/tokens';

/** Has no illustration, so that the field under it stays above the keyboard on a small phone. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
