import { useState } from 'react';

import { CardList } from '@/components/catalog/CardList';
import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { SwitchRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { HelpButton } from '@/components/sheets/HelpButton';
import { Text } from '@/components/text/Text';
import type { PricedProduct } from '@/logic/catalog/priceCatalog';
import {
  hasMissingPrice,
  listLowerPriceKeys,
  listPriceEntries,
  type PriceChoices,
} from '@/logic/catalog/priceChoices';
import type { PriceEntry } from '@/logic/catalog/priceEntry';
import { toggleMember } from '@/logic/sets';
import { useLocalizer } from '@/state/appContext';

import { PricedProductCard } from './PricedProductCard';

const HELP_TOPICS = ['sharedPrice', 'bands', 'weight'] as const;
const FILTERS = ['all', 'lowerPrice', 'unpriced'] as const;

interface ResultListProps {
  pricedProducts: readonly PricedProduct[];
  skippedRowCount: number;
  choices: PriceChoices;
  onChangeChoices: (choices: PriceChoices) => void;
  onSave: (entries: PriceEntry[]) => void;
}

export function ResultList({
  pricedProducts,
  skippedRowCount,
  choices,
  onChangeChoices,
  onSave,
}: ResultListProps) {
  const { t, formatCount } = useLocalizer();
  const [chosenFilter, setChosenFilter] = useState<(typeof FILTERS)[number]>('all');
  const { basis, lowerPriceKeys } = choices;

  const entries = pricedProducts.flatMap((priced) => listPriceEntries(priced, choices));
  const availableKeys = pricedProducts.flatMap((priced) => listLowerPriceKeys(priced, basis));
  const productsByFilter = {
    all: pricedProducts,
    lowerPrice: pricedProducts.filter((priced) => listLowerPriceKeys(priced, basis).length > 0),
    unpriced: pricedProducts.filter((priced) => hasMissingPrice(priced, basis)),
  };
  const filters = FILTERS.filter((name) => productsByFilter[name].length > 0);
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const setLowerPriceKeys = (keys: ReadonlySet<string>) =>
    onChangeChoices({ basis, lowerPriceKeys: keys });

  const header = (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="headline">
          {t('catalog.results.productCount', { count: pricedProducts.length })}
        </Text>
        {skippedRowCount > 0 && (
          <Text tone="secondary">{t('catalog.setup.skipped', { count: skippedRowCount })}</Text>
        )}
      </Column>
      {pricedProducts.some(({ product }) => product.price !== null) && (
        <SegmentedControl
          label={t('catalog.results.pricesToSave')}
          options={[
            { value: 'suggested', label: t('catalog.results.suggestedPrices') },
            { value: 'current', label: t('catalog.results.currentPrices') },
          ]}
          value={basis}
          onChange={(newBasis) => onChangeChoices({ basis: newBasis, lowerPriceKeys })}
        />
      )}
      {availableKeys.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('catalog.results.lowerPrices')}
            subtitle={t('catalog.results.lowerPricesDetail', { count: availableKeys.length })}
            isOn={availableKeys.every((key) => lowerPriceKeys.has(key))}
            onChange={(isOn) => setLowerPriceKeys(new Set(isOn ? availableKeys : []))}
          />
        </RowGroup>
      )}
      {filters.length > 1 && (
        <ChipGroup label={t('catalog.results.filter')}>
          {filters.map((name) => (
            <Chip
              key={name}
              label={`${t(`catalog.results.filters.${name}`)} · ${formatCount(productsByFilter[name].length)}`}
              isSelected={name === filter}
              onPress={() => setChosenFilter(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );

  return (
    <Screen
      hasOwnScrollView
      title={t('catalog.importTitle')}
      actions={<HelpButton topics={HELP_TOPICS} />}
      footer={
        <Button
          label={t('catalog.results.save', { count: entries.length })}
          isDisabled={entries.length === 0}
          onPress={() => onSave(entries)}
        />
      }
    >
      <CardList
        header={header}
        items={productsByFilter[filter]}
        getKey={({ product }) => String(product.rowNumber)}
        renderCard={(pricedProduct) => (
          <PricedProductCard
            pricedProduct={pricedProduct}
            choices={choices}
            onToggleLowerPrice={(key) => setLowerPriceKeys(toggleMember(lowerPriceKeys, key))}
          />
        )}
      />
    </Screen>
  );
}
