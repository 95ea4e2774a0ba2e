import { CardList } from '@/components/catalog/CardList';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { HelpButton } from '@/components/sheets/HelpButton';
import { Text } from '@/components/text/Text';
import { describeCheckDetail, describeProductCounts } from '@/i18n/describeMarginCheck';
import { isFallen } from '@/logic/marginCheck/findings';
import { useLocalizer } from '@/state/appContext';
import type { MarginCheck } from '@/state/marginCheck/runMarginCheck';

import { FallenPriceCard } from './FallenPriceCard';
import { UncheckablePriceCard } from './UncheckablePriceCard';
import type { RepriceSelection } from './useRepriceSelection';

const HELP_TOPICS = ['priceTraps', 'bands'] as const;

interface FindingListProps {
  check: MarginCheck;
  selection: RepriceSelection;
  /** While true, `check` can be out of date. */
  isRefreshing: boolean;
  onReprice: () => void;
}

export function FindingList({ check, selection, isRefreshing, onReprice }: FindingListProps) {
  const localizer = useLocalizer();
  const { t, formatCount } = localizer;
  const { selectedCount, repriceableCount } = selection;
  const counts = check.productCounts;

  const header = (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="headline">
          {describeProductCounts({ ...counts, losingMoney: 0 }, localizer)}
        </Text>
        {counts.losingMoney > 0 && (
          <Text variant="title" tone="red">
            {t('catalog.marginCheck.losingMoney', { count: counts.losingMoney })}
          </Text>
        )}
        <Text tone="secondary">{describeCheckDetail(counts, localizer)}</Text>
      </Column>
      {repriceableCount > 1 && (
        <RowGroup>
          <OptionRow
            role="checkbox"
            title={t('catalog.marginCheck.selectAll')}
            subtitle={t('catalog.marginCheck.selectedCount', {
              selected: formatCount(selectedCount),
              total: formatCount(repriceableCount),
            })}
            isSelected={selectedCount === repriceableCount}
            onPress={selection.toggleAll}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen
      hasOwnScrollView
      title={t('catalog.marginCheck.title')}
      actions={<HelpButton topics={HELP_TOPICS} />}
      footer={
        repriceableCount > 0 && (
          <Button
            label={t('catalog.marginCheck.reprice', { count: selectedCount })}
            isDisabled={selectedCount === 0}
            isBusy={isRefreshing}
            onPress={onReprice}
          />
        )
      }
    >
      <CardList
        header={header}
        items={check.findings}
        getKey={(finding) => finding.saved.id}
        renderCard={(finding) =>
          isFallen(finding) ? (
            <FallenPriceCard fallenPrice={finding} selection={selection} />
          ) : (
            <UncheckablePriceCard uncheckablePrice={finding} />
          )
        }
      />
    </Screen>
  );
}
