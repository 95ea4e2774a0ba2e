import { parseLocalDay, toLocalDay } from '@/logic/dateRange';
import type { DatePickerProps } from '@/services/datePicker';
import { radius, size, spacing, typography } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export function BrowserDatePicker({ label, value, languageTag, onChange }: DatePickerProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      lang={languageTag}
      max="9999-12-31"
      value={toLocalDay(value)}
      onChange={({ target }) => target.value && onChange(parseLocalDay(target.value))}
      style={{
        height: size.touchTarget,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radius.control,
        background: palette.input,
        color: palette.text.primary,
        colorScheme: 'light dark',
        font: `${typography.field.fontSize}px -apple-system, Roboto, system-ui, sans-serif`,
      }}
    />
  );
}
