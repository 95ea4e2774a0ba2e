import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { DateRangePicker } from '@/components/fields/DateRangePicker';
import { Sheet } from '@/components/sheets/Sheet';
import { describeDateRange } from '@/i18n/describeDateRange';
import { getSourceName } from '@/i18n/describePricing';
import type { HistoryFilter } from '@/logic/history/historyFilter';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { MatchCount } from './MatchCount';
import { SearchField } from './SearchField';
import { SourceFilterSheet } from './SourceFilterSheet';

interface FilterBarProps {
  filter: HistoryFilter;
  /** The filter whose results are on screen. It follows `filter` once they have loaded. */
  listedFilter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({ filter, listedFilter, onChange }: FilterBarProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [openSheet, setOpenSheet] = useState<'source' | 'dates' | null>(null);
  const { searchText, source, range } = filter;
  const closeSheet = () => setOpenSheet(null);
  const updateFilter = (changes: Partial<HistoryFilter>) => onChange({ ...filter, ...changes });

  return (
    <View style={styles.bar}>
      <SearchField text={searchText} onChangeText={(text) => updateFilter({ searchText: text })} />
      <ChipGroup label={t('history.filters')}>
        <Chip
          role="button"
          icon="storefront-outline"
          label={source ? getSourceName(source.snapshot, localizer) : t('pricing.platform')}
          isSelected={source !== null}
          onPress={() => setOpenSheet('source')}
        />
        <Chip
          role="button"
          icon="calendar-outline"
          label={range ? describeDateRange(range, localizer) : t('common.dates.period')}
          isSelected={range !== null}
          onPress={() => setOpenSheet('dates')}
        />
      </ChipGroup>
      {openSheet === 'source' && (
        <SourceFilterSheet
          selectedSource={source}
          onChange={(newSource) => updateFilter({ source: newSource })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <Sheet
          title={t('common.dates.period')}
          onClose={closeSheet}
          footer={
            <>
              <MatchCount filter={listedFilter} align="center" />
              <Button label={t('common.done')} onPress={closeSheet} />
            </>
          }
        >
          <DateRangePicker
            range={range}
            onChange={(newRange) => updateFilter({ range: newRange })}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
