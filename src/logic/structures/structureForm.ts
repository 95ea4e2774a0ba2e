import { combineFields, type FieldErrors } from '../fieldErrors';
import { MAX_COST_LINE_LABEL_LENGTH, MAX_SOURCE_NAME_LENGTH } from '../limits';
import type { FormLocale } from '../marketplaces/feeForm';
import { formatAmount, formatPlainNumber } from '../money/formatNumber';
import { parseMoney, parsePct } from '../money/parseField';
import { withDefault, type ParsedNumber } from '../money/parseNumber';
import type { CostLine, CostStructure } from '../records/costStructure';
import type { CostLineKind } from '../records/enums';
import { parseName } from '../records/parseName';
import { createFailure, createSuccess, type Result } from '../result';

export type StructureFields = Pick<CostStructure, 'name' | 'badgeColor' | 'lines'>;

/** A cost line, exactly as typed. */
export interface CostLineForm {
  /** Identifies the line while it is reordered. */
  key: number;
  label: string;
  kind: CostLineKind;
  value: string;
}

export interface StructureForm extends Omit<StructureFields, 'lines'> {
  lines: CostLineForm[];
}

export function toStructureForm(
  { name, badgeColor, lines }: StructureFields,
  { currency, decimalMark }: FormLocale,
): StructureForm {
  return {
    name,
    badgeColor,
    lines: lines.map(({ label, kind, value }, key) => ({
      key,
      label,
      kind,
      value:
        kind === 'fixed'
          ? formatAmount(value, currency, decimalMark)
          : formatPlainNumber(value, decimalMark),
    })),
  };
}

export function getUnusedLineKey(lines: readonly CostLineForm[]): number {
  return Math.max(-1, ...lines.map(({ key }) => key)) + 1;
}

function parseLineValue({ kind, value }: CostLineForm, locale: FormLocale): ParsedNumber {
  const { currency, decimalMark } = locale;
  return kind === 'fixed' ? parseMoney(value, currency, decimalMark) : parsePct(value, decimalMark);
}

export function parseCostLine(
  line: CostLineForm,
  locale: FormLocale,
): Result<CostLine, FieldErrors<keyof CostLine>> {
  return combineFields({
    label: parseName(line.label, MAX_COST_LINE_LABEL_LENGTH),
    kind: createSuccess(line.kind),
    value: parseLineValue(line, locale),
  });
}

/** The `lines` error means that there is no line, or that `parseCostLine` rejects one. */
export function parseStructureForm(
  form: StructureForm,
  locale: FormLocale,
): Result<StructureFields, FieldErrors<keyof StructureFields>> {
  const lines = form.lines.map((line) => parseCostLine(line, locale));
  return combineFields({
    name: parseName(form.name, MAX_SOURCE_NAME_LENGTH),
    badgeColor: createSuccess(form.badgeColor),
    lines:
      lines.length > 0 && lines.every((line) => line.ok)
        ? createSuccess(lines.map((line) => line.value))
        : createFailure({ code: 'required' }),
  });
}

/** Ignores labels and counts an empty value as zero. Returns null if a value is invalid. */
export function parsePreviewLines(
  lines: readonly CostLineForm[],
  locale: FormLocale,
): CostLine[] | null {
  const previewLines: CostLine[] = [];
  for (const line of lines) {
    const value = withDefault(parseLineValue(line, locale), 0);
    if (!value.ok) return null;
    previewLines.push({ label: line.label, kind: line.kind, value: value.value });
  }
  return previewLines;
}
