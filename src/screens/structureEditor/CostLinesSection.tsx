import { ListRow } from '@/components/controls/ListRow';
import { playSelectionHaptic } from '@/components/feedback/haptics';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { insertAt, removeAt, replaceAt } from '@/logic/arrays';
import { MAX_COST_LINES } from '@/logic/limits';
import type { FormLocale } from '@/logic/marketplaces/feeForm';
import type { Breakdown } from '@/logic/pricing/breakdown';
import { getUnusedLineKey, type CostLineForm } from '@/logic/structures/structureForm';
import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

import { CostLineCard } from './CostLineCard';
import type { LinesUpdate } from './useStructureForm';

interface CostLinesSectionProps {
  lines: CostLineForm[];
  breakdown: Breakdown | null;
  locale: FormLocale;
  isSubmitted: boolean;
  onChange: (update: LinesUpdate) => void;
}

export function CostLinesSection({
  lines,
  breakdown,
  locale,
  isSubmitted,
  onChange,
}: CostLinesSectionProps) {
  const { t } = useLocalizer();
  const pricedLines = breakdown?.sellerLines.filter(({ charge }) => charge.kind === 'costLine');
  const isFull = lines.length >= MAX_COST_LINES;

  // Undo calls this after later edits, so it reads the current lines.
  function insertLine(index: number, line: Omit<CostLineForm, 'key'>) {
    onChange((currentLines) =>
      currentLines.length < MAX_COST_LINES
        ? insertAt(currentLines, index, { ...line, key: getUnusedLineKey(currentLines) })
        : currentLines,
    );
  }

  function removeLine(index: number, line: CostLineForm) {
    onChange((currentLines) => removeAt(currentLines, index));
    showToast({
      message: t('structures.editor.lineRemoved'),
      action: { label: t('common.undo'), onPress: () => insertLine(index, line) },
    });
  }

  function moveLine(index: number, line: CostLineForm, newIndex: number) {
    playSelectionHaptic();
    onChange((currentLines) => insertAt(removeAt(currentLines, index), newIndex, line));
  }

  return (
    <Section
      title={t('structures.editor.linesTitle')}
      footnote={isFull ? t('structures.editor.lineLimit', { max: MAX_COST_LINES }) : undefined}
    >
      {lines.map((line, index) => (
        <CostLineCard
          key={line.key}
          line={line}
          index={index}
          isLast={index === lines.length - 1}
          amount={pricedLines?.[index]?.amount ?? 0}
          locale={locale}
          isSubmitted={isSubmitted}
          onChange={(changes) =>
            onChange((currentLines) => replaceAt(currentLines, index, { ...line, ...changes }))
          }
          onMove={(newIndex) => moveLine(index, line, newIndex)}
          onRemove={() => removeLine(index, line)}
        />
      ))}
      {!isFull && (
        <RowGroup>
          <ListRow
            icon="add"
            tone="blue"
            title={t('structures.editor.addLine')}
            onPress={() => insertLine(lines.length, { label: '', kind: 'fixed', value: '' })}
          />
        </RowGroup>
      )}
      {isSubmitted && lines.length === 0 && <FieldMessage error={t('structures.editor.noLines')} />}
    </Section>
  );
}
