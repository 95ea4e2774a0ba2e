import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SourceChecklist } from '@/components/pricing/SourceChecklist';
import { SelectRow } from '@/components/sheets/SelectRow';
import type { Localizer } from '@/i18n/localizer';
import type { PricingOptions } from '@/logic/catalog/priceCatalog';
import { useLocalizer } from '@/state/appContext';
import { dismissToast, showToast } from '@/state/toastStore';
import { useFeeSources } from '@/state/useFeeSources';

import type { Spreadsheet } from '../useSpreadsheetReader';

import { CatalogPreview } from './CatalogPreview';
import { ColumnSection } from './ColumnSection';
import { QuestionSections } from './QuestionSections';
import type { ImportSetup } from './useImportSetup';

interface SetupStepProps {
  spreadsheet: Spreadsheet;
  setup: ImportSetup;
  onSubmit: (options: PricingOptions) => void;
  onBack: () => void;
}

/** Names the first thing that is missing, because it can be scrolled out of view. */
function describeIncompleteSetup({ catalog }: ImportSetup, { t }: Localizer): string {
  const [unansweredTopic] = catalog.unansweredTopics;
  if (catalog.unmappedFields.length > 0) {
    const fields = catalog.unmappedFields.map((field) => t(`catalog.fields.${field}`)).join(', ');
    return t('catalog.setup.unmapped', { fields });
  }
  if (unansweredTopic) {
    return `${t(`catalog.questions.${unansweredTopic}`)} ${t('catalog.questions.unanswered')}`;
  }
  return t(catalog.products.length === 0 ? 'catalog.setup.noProducts' : 'catalog.setup.noMargin');
}

export function SetupStep({ spreadsheet, setup, onSubmit, onBack }: SetupStepProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const hasSources = useFeeSources().length > 0;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { table, defaultMargin, defaultMarginCount } = setup;
  const isMarginErrorVisible = isSubmitted || setup.marginText !== '';
  usePreventRemove(true, onBack);

  function selectSheet(name: string) {
    setup.selectTable(spreadsheet.tables.find((other) => other.name === name) ?? table);
  }

  function submitSetup() {
    setIsSubmitted(true);
    if (setup.pricingOptions) {
      dismissToast();
      onSubmit(setup.pricingOptions);
    } else {
      showToast({ message: describeIncompleteSetup(setup, localizer), isError: true });
    }
  }

  return (
    <Screen
      title={t('catalog.importTitle')}
      footer={<Button label={t('catalog.setup.submit')} onPress={submitSetup} />}
    >
      <RowGroup>
        <InfoRow
          icon="document-text-outline"
          title={spreadsheet.name}
          subtitle={t('catalog.setup.rowCount', { count: table.rows.length })}
        />
        {spreadsheet.tables.length > 1 && (
          <SelectRow
            title={t('catalog.setup.sheet')}
            options={spreadsheet.tables.map(({ name }) => ({ value: name, title: name }))}
            value={table.name}
            onChange={selectSheet}
          />
        )}
      </RowGroup>
      <ColumnSection table={table} onSelectColumn={setup.selectColumn} />
      <QuestionSections setup={setup} />
      {setup.catalog.unansweredTopics.length === 0 && <CatalogPreview catalog={setup.catalog} />}
      {defaultMarginCount > 0 && (
        <RowGroup>
          <NumberField
            label={t('catalog.setup.defaultMargin')}
            suffix="%"
            value={setup.marginText}
            onChangeText={setup.setMarginText}
            hint={t('catalog.setup.defaultMarginHint', { count: defaultMarginCount })}
            error={isMarginErrorVisible && !defaultMargin.ok ? defaultMargin.error : undefined}
          />
        </RowGroup>
      )}
      <Section
        title={t('common.tabs.platforms')}
        footnote={setup.sourceIds.length === 0 ? t('catalog.setup.noPlatforms') : undefined}
      >
        {hasSources && (
          <SourceChecklist selectedIds={setup.sourceIds} onChange={setup.setSourceIds} />
        )}
        <RowGroup>
          <ListRow
            icon="add"
            tone="blue"
            title={t('platforms.add')}
            onPress={() => router.push('/platform/add')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
