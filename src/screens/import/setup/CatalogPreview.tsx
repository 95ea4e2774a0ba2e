import { useState } from 'react';

import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/text/Icon';
import { describeRowProblem } from '@/i18n/describeImport';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';

import { describeProduct } from '../describeProduct';

import type { ImportSetup } from './useImportSetup';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

interface RowMessagesProps<Item> {
  title: string;
  tone: 'red' | 'orange';
  items: readonly Item[];
  describeItem: (item: Item) => string;
  testID: string;
}

function RowMessages<Item extends { rowNumber: number }>({
  title,
  tone,
  items,
  describeItem,
  testID,
}: RowMessagesProps<Item>) {
  const { t } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup testID={testID}>
        {items.slice(0, visibleCount).map((item) => (
          <InfoRow
            key={item.rowNumber}
            leading={<Icon name={tone === 'red' ? 'alert-circle' : 'copy-outline'} tone={tone} />}
            title={t('catalog.setup.row', { rowNumber: item.rowNumber })}
            subtitle={describeItem(item)}
          />
        ))}
        {items.length > visibleCount && (
          <ListRow
            tone="blue"
            icon="chevron-down"
            title={t('catalog.setup.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** The first products as they were read, then every bad row and every repeated name. */
export function CatalogPreview({ catalog }: Pick<ImportSetup, 'catalog'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { currency } = useSettings();
  const { products, problems, duplicates } = catalog;
  return (
    <>
      {products.length > 0 && (
        <Section title={t('catalog.setup.preview')}>
          <RowGroup testID="import-preview">
            {products.slice(0, INITIAL_ROW_COUNT).map((product) => (
              <InfoRow
                key={product.rowNumber}
                title={product.productName}
                subtitle={describeProduct(product, currency, localizer)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowMessages
        testID="import-problems"
        tone="red"
        title={t('catalog.setup.skipped', { count: problems.length })}
        items={problems}
        describeItem={(problem) => describeRowProblem(problem, localizer)}
      />
      <RowMessages
        testID="import-duplicates"
        tone="orange"
        title={t('catalog.setup.duplicates', { count: duplicates.length })}
        items={duplicates}
        describeItem={(duplicate) => t('catalog.setup.duplicate', { ...duplicate })}
      />
    </>
  );
}
