import type { Currency, SaleCurrency } from '@/logic/money/currency';
import { toPct } from '@/logic/money/integerMath';
import { createCostLineCharge, sumCharges } from '@/logic/pricing/charges';
import type { CostLine } from '@/logic/records/costStructure';
import { COST_LINE_KINDS } from '@/logic/records/enums';
import { getExampleAmount, STARTERS, type StarterId } from '@/logic/structures/starters';
import type { StructureFields } from '@/logic/structures/structureForm';

import { describeCostLine } from './describeFees';
import type { Localizer } from './localizer';

/** The total of each kind of line, such as "R$ 15.00 + 5% of the price". */
export function summarizeCostLines(
  lines: readonly CostLine[],
  currency: Currency,
  localizer: Localizer,
): string {
  const charges = lines.map(createCostLineCharge);
  return COST_LINE_KINDS.filter((kind) => lines.some((line) => line.kind === kind))
    .map((kind) => {
      const total = sumCharges(charges, kind);
      const value = kind === 'fixed' ? total : toPct(total);
      return describeCostLine({ label: kind, kind, value }, currency, localizer).value;
    })
    .join(' + ');
}

export function localizeStarter(
  starterId: StarterId,
  currency: SaleCurrency,
  { t }: Localizer,
): StructureFields {
  const { badgeColor, lines } = STARTERS[starterId];
  return {
    name: t(`structures.starters.${starterId}.name`),
    badgeColor,
    lines: lines.map(({ id, kind, value }) => ({
      // Pix exists only in Brazil.
      label: t(
        `structures.starterLines.${id === 'transferFee' && currency === 'BRL' ? 'pixFee' : id}`,
      ),
      kind,
      value: kind === 'fixed' ? getExampleAmount(value, currency) : value,
    })),
  };
}
