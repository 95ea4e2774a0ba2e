import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/text/Icon';
import { MAX_PRODUCT_NAME_LENGTH } from '@/logic/limits';
import { useLocalizer } from '@/state/appContext';
import { radius, size, spacing, typography } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: palette.control }]}>
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        placeholderTextColor={palette.text.secondary}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: palette.text.primary }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('history.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.field.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
