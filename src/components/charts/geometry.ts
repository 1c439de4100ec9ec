import type { Axis } from '../../models/chartAxis';
import type { ColorToken } from '../../themes/palettes';

export const chartHeight = 200;
export const valueLabelWidth = 50;
const dayLabelHeight = 22;
const topPadding = 10;
const sidePadding = 4;

export interface SeriesStyle {
  color: ColorToken;
  /** Tells series apart without color. */
  marker: 'circle' | 'square' | 'diamond';
  isDashed?: boolean;
}

export interface Series extends SeriesStyle {
  name: string;
  /** day is the day of the month. */
  points: { day: number; value: number; isHollow: boolean }[];
}

export type Plot = ReturnType<typeof createPlot>;

/** Maps days and values to the pixels of a chart. */
export function createPlot(chartWidth: number, dayCount: number, axis: Axis) {
  const right = chartWidth - valueLabelWidth;
  const bottom = chartHeight - dayLabelHeight;
  const dayWidth = (right - 2 * sidePadding) / dayCount;
  return {
    right,
    bottom,
    dayWidth,
    getX: (day: number) => sidePadding + (day - 0.5) * dayWidth,
    getY: (value: number) =>
      bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - topPadding),
  };
}
