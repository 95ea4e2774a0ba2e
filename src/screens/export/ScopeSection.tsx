import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { InfoRow, ListRow } from '@/components/controls/ListRow';
import { DateRangePicker } from '@/components/fields/DateRangePicker';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { describeDateRange } from '@/i18n/describeDateRange';
import type { Calculation } from '@/logic/records/calculation';
import { findEnclosingScope, type ReportScope } from '@/logic/reportScope';
import { useLocalizer } from '@/state/appContext';

import { ScopeKindPicker, type SelectableKind } from './ScopeKindPicker';
import { SubjectPickerSheet } from './SubjectPickerSheet';
import { getSubjectRowContent } from './subjectRowContent';

export interface ScopeSelection {
  scope: ReportScope;
  /** The last calculation chosen, whose product or comparison another kind of scope starts from. */
  subject: Calculation | null;
}

interface ScopeSectionProps {
  selection: ScopeSelection;
  onChange: (selection: ScopeSelection) => void;
}

export function ScopeSection({ selection: { scope, subject }, onChange }: ScopeSectionProps) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const [openSheet, setOpenSheet] = useState<SelectableKind | null>(null);
  const closeSheet = () => setOpenSheet(null);

  // A batch comes from an import or a repricing, and has nothing to choose.
  if (scope.kind === 'batch') {
    const subtitle = t('exportScreen.savedAt', { time: formatDate(scope.savedAt, 'PPp') });
    return (
      <RowGroup testID="export-scope">
        <InfoRow icon="pricetags-outline" title={t('reports.titles.batch')} subtitle={subtitle} />
      </RowGroup>
    );
  }

  /** Opens the picker if `newSubject` has no scope of `kind`. */
  function selectScope(kind: SelectableKind, newSubject: Calculation | null) {
    const newScope =
      kind === 'period'
        ? { kind, range: null }
        : newSubject && findEnclosingScope(kind, newSubject);
    if (newScope) onChange({ scope: newScope, subject: newSubject });
    setOpenSheet(newScope ? null : kind);
  }

  const rowContent =
    scope.kind === 'period'
      ? { title: describeDateRange(scope.range, localizer) }
      : subject && getSubjectRowContent(scope.kind, subject, localizer);

  return (
    <Section title={t('exportScreen.scope')}>
      <ScopeKindPicker kind={scope.kind} onChange={(kind) => selectScope(kind, subject)} />
      <RowGroup testID="export-scope">
        {rowContent && <ListRow {...rowContent} onPress={() => setOpenSheet(scope.kind)} />}
      </RowGroup>
      {openSheet === 'period' && scope.kind === 'period' && (
        <Sheet
          title={t('common.dates.period')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <DateRangePicker
            range={scope.range}
            onChange={(range) => onChange({ scope: { kind: 'period', range }, subject })}
          />
        </Sheet>
      )}
      {openSheet !== null && openSheet !== 'period' && (
        <SubjectPickerSheet
          kind={openSheet}
          onSelect={(newSubject) => selectScope(openSheet, newSubject)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
