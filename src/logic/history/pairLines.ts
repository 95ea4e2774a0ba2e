import type { BreakdownLine } from '../pricing/breakdown';
import type { Charge } from '../pricing/charges';

/** A line is null on the side that does not pay `charge`. */
interface LinePair {
  charge: Charge;
  earlier: BreakdownLine | null;
  later: BreakdownLine | null;
}

const isPaid = (line: BreakdownLine) => line.amount > 0;

/** Aligns two breakdowns by charge. Cost lines that share a label are paired in order. */
export function pairLines(lines: Record<'earlier' | 'later', BreakdownLine[]>): LinePair[] {
  const pairs = lines.earlier
    .filter(isPaid)
    .map((line): LinePair => ({ charge: line.charge, earlier: line, later: null }));

  for (const line of lines.later.filter(isPaid)) {
    const { kind, label } = line.charge;
    const pair = pairs.find(
      ({ charge, later }) => later === null && charge.kind === kind && charge.label === label,
    );
    if (pair) pair.later = line;
    else pairs.push({ charge: line.charge, earlier: null, later: line });
  }
  return pairs;
}
