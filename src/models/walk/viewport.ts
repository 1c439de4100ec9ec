import { toOffset, toPosition, type Position } from './geometry';

/** The part of the ground that a map shows. */
export interface Viewport {
  center: Position;
  widthM: number;
  heightM: number;
}

/** Keeps the first meters of a walk from filling the whole map. */
const minExtentM = 120;

/** Returns the smallest viewport that contains positions, or undefined when there are none. */
export function fitViewport(positions: Position[]): Viewport | undefined {
  const [origin] = positions;
  if (!origin) {
    return undefined;
  }
  const offsets = positions.map(position => toOffset(origin, position));
  const xs = offsets.map(offset => offset.x);
  const ys = offsets.map(offset => offset.y);
  const [left, right, bottom, top] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  return {
    center: toPosition(origin, { x: (left + right) / 2, y: (bottom + top) / 2 }),
    widthM: Math.max(right - left, minExtentM),
    heightM: Math.max(top - bottom, minExtentM),
  };
}

/** Returns the largest of 1, 2 or 5 times a power of ten that is at most maxM. */
export function chooseScaleLengthM(maxM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxM));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= maxM) ?? 1);
}
