export interface Interval {
  min: number;
  max: number;
}

export interface Tick {
  value: number;
  label: string;
}

export interface Axis extends Interval {
  ticks: Tick[];
}

/** Maps `domain` linearly onto `start`..`end`. A domain of one value maps to the middle. */
export function createScale(
  domain: Interval,
  start: number,
  end: number,
): (value: number) => number {
  const span = domain.max - domain.min;
  return (value) => start + (span === 0 ? 0.5 : (value - domain.min) / span) * (end - start);
}

export function clampValue(value: number, { min, max }: Interval): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns 1, 2 or 5 times a power of ten that is at least `roughStep`. */
export function getRoundStep(roughStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
}

interface AxisOptions {
  formatLabel: (value: number) => string;
  /** The smallest distance between ticks that `formatLabel` can distinguish. */
  minStep: number;
  maxIntervalCount?: number;
}

/** Returns an axis that contains all `values`, and starts and ends on round ticks. */
export function createRoundAxis(
  values: readonly number[],
  { formatLabel, minStep, maxIntervalCount = 5 }: AxisOptions,
): Axis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const step = getRoundStep(Math.max((highest - lowest) / maxIntervalCount, minStep));
  const firstIndex = Math.floor(lowest / step);
  const lastIndex = Math.max(Math.ceil(highest / step), firstIndex + 1);

  const ticks: Tick[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    ticks.push({ value: index * step, label: formatLabel(index * step) });
  }
  return { min: firstIndex * step, max: lastIndex * step, ticks };
}
