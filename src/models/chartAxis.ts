export interface Axis {
  min: number;
  max: number;
  /** Round values from min to max, ascending. */
  ticks: number[];
  /** The number of decimals that a tick needs. */
  fractionDigits: number;
}

// A step can be 2.5 times the minimum, so fewer intervals could leave a single tick.
const maxIntervalCount = 5;
// Keeps a line's highest and lowest markers off the edges.
const linePaddingRatio = 0.1;

/** Returns the smallest of 1, 2 or 5 times a power of ten that divides span into few intervals. */
function chooseStep(span: number): number {
  const minStep = span / maxIntervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
}

function createAxis(min: number, max: number): Axis {
  const step = chooseStep(max - min);
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
  return { min, max, ticks, fractionDigits: step < 1 ? 1 : 0 };
}

/** Starts at zero, because a bar is read by its length. */
export function computeBarAxis(values: number[], minSpan: number): Axis {
  return createAxis(0, Math.max(...values, minSpan));
}

/** Is centered on the values, because a line is read by its changes. */
export function computeLineAxis(values: number[], minSpan: number): Axis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((highest - lowest) * (1 + 2 * linePaddingRatio), minSpan);
  const min = Math.max((lowest + highest - span) / 2, 0);
  return createAxis(min, min + span);
}
