import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DATE_PRESETS,
  getPresetRange,
  parseLocalDay,
  toLocalDay,
  type DatePreset,
  type DateRange,
} from '@/logic/dateRange';
import { useLocalizer, useServices } from '@/state/appContext';
import { useNow } from '@/state/useNow';
import { size } from '@/theme/tokens';

import { Chip, ChipGroup } from '../controls/Chip';
import { RowGroup } from '../layout/Card';
import { Column } from '../layout/Stack';
import { Text } from '../text/Text';

interface DayRowProps {
  label: string;
  day: string;
  onChange: (day: string) => void;
}

function DayRow({ label, day, onChange }: DayRowProps) {
  const { DatePicker } = useServices();
  const { language, formatDate } = useLocalizer();
  return (
    <View style={styles.dayRow}>
      <Text variant="label">{label}</Text>
      <DatePicker
        label={label}
        value={parseLocalDay(day)}
        valueText={formatDate(day)}
        languageTag={language}
        onChange={(date) => onChange(toLocalDay(date))}
      />
    </View>
  );
}

interface DateRangePickerProps {
  /** Null means all dates. */
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

/** Presets, then the two ends of the chosen range, which can be changed freely. */
export function DateRangePicker({ range, onChange }: DateRangePickerProps) {
  const { t } = useLocalizer();
  const now = useNow();
  // Two presets can cover the same days, such as "this month" and "this year" in January.
  const [tappedPreset, setTappedPreset] = useState<DatePreset>('today');
  const selectedPreset = [tappedPreset, ...DATE_PRESETS].find((preset) => {
    const { firstDay, lastDay } = getPresetRange(preset, now);
    return firstDay === range?.firstDay && lastDay === range.lastDay;
  });

  function selectPreset(preset: DatePreset) {
    setTappedPreset(preset);
    onChange(getPresetRange(preset, now));
  }

  return (
    <Column gap="sm">
      <ChipGroup label={t('common.dates.period')}>
        <Chip
          label={t('common.dates.all')}
          isSelected={range === null}
          onPress={() => onChange(null)}
        />
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`common.dates.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          label={t('common.dates.custom')}
          icon="calendar-outline"
          isSelected={range !== null && !selectedPreset}
          onPress={() =>
            onChange({
              firstDay: getPresetRange('lastMonth', now).firstDay,
              lastDay: toLocalDay(now),
            })
          }
        />
      </ChipGroup>
      {range && (
        <RowGroup>
          <DayRow
            label={t('common.dates.from')}
            day={range.firstDay}
            onChange={(firstDay) =>
              onChange({ firstDay, lastDay: firstDay > range.lastDay ? firstDay : range.lastDay })
            }
          />
          <DayRow
            label={t('common.dates.to')}
            day={range.lastDay}
            onChange={(lastDay) =>
              onChange({ firstDay: lastDay < range.firstDay ? lastDay : range.firstDay, lastDay })
            }
          />
        </RowGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dayRow: {
    minHeight: size.fieldRow,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
