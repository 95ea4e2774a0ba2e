import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { EntrySummary } from '@/components/history/EntrySummary';
import { SeparatedRows } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Icon } from '@/components/text/Icon';
import { describeCalculation } from '@/i18n/describeHistory';
import { getSourceName } from '@/i18n/describePricing';
import type { HistoryEntry } from '@/logic/history/historyEntry';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

interface PickableEntryProps {
  entry: HistoryEntry;
  pickedId: string | undefined;
  onPick: (calculationId: string) => void;
}

/** One checkbox per calculation, so that any platform of a comparison can be picked. */
export function PickableEntry({ entry, pickedId, onPick }: PickableEntryProps) {
  const localizer = useLocalizer();
  return (
    <SeparatedRows>
      {entry.calculations.map((calculation) => {
        const { id, sourceSnapshot } = calculation;
        const isPicked = id === pickedId;
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isPicked}
            aria-label={describeCalculation(calculation, localizer)}
            onPress={() => onPick(id)}
            style={styles.row}
          >
            <Row isFlexible>
              <SourceBadge source={sourceSnapshot} />
              <EntrySummary
                title={getSourceName(sourceSnapshot, localizer)}
                calculation={calculation}
              />
            </Row>
            <Icon
              name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={isPicked ? 'blue' : 'secondary'}
            />
          </Touchable>
        );
      })}
    </SeparatedRows>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
