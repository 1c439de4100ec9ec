import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { Axis } from '../../models/chartAxis';
import { useTheme } from '../../themes/ThemeProvider';
import { AxisLabels } from './AxisLabels';
import { chartHeight, createPlot, type Series } from './geometry';
import { Bars, MarkedLine } from './marks';

interface MonthChartProps {
  shape: 'bar' | 'line';
  series: Series[];
  axis: Axis;
  dayCount: number;
  /** The days that have a value, ascending. */
  selectableDays: number[];
  selectedDay: number;
  onSelect(day: number): void;
  /** What a screen reader says for the chart, and for the selected day. */
  summary: string;
  selectionText: string;
}

const adjustActions = [{ name: 'increment' }, { name: 'decrement' }];
const highlightWidth = 14;

/** One value a day. A touch or a sideways drag selects the nearest day that has a value. */
export function MonthChart({
  shape,
  series,
  axis,
  dayCount,
  selectableDays,
  selectedDay,
  onSelect,
  summary,
  selectionText,
}: MonthChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plot = createPlot(width, dayCount, axis);
  const Marks = shape === 'bar' ? Bars : MarkedLine;

  function selectNearestDay({ nativeEvent }: GestureResponderEvent) {
    const getDistance = (day: number) => Math.abs(plot.getX(day) - nativeEvent.locationX);
    onSelect(
      selectableDays.reduce((best, day) => (getDistance(day) < getDistance(best) ? day : best)),
    );
  }

  function selectAdjacentDay(offset: number) {
    onSelect(selectableDays[selectableDays.indexOf(selectedDay) + offset] ?? selectedDay);
  }

  return (
    <View
      accessible
      // On iOS, role="slider" sets no adjustable trait, so VoiceOver could not change the day.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={1}
      aria-valuemax={dayCount}
      aria-valuenow={selectedDay}
      aria-valuetext={selectionText}
      accessibilityActions={adjustActions}
      onAccessibilityAction={({ nativeEvent }) =>
        selectAdjacentDay(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestDay}
      onResponderMove={selectNearestDay}
      style={styles.chart}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={chartHeight}>
            <Rect
              x={plot.getX(selectedDay) - highlightWidth / 2}
              width={highlightWidth}
              height={plot.bottom + 3}
              rx={highlightWidth / 2}
              fill={colors.primaryContainer}
            />
            {axis.ticks.map(plot.getY).map(y => (
              <Line key={y} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
            ))}
            {series.map(item => (
              <Marks key={item.name} series={item} plot={plot} selectedDay={selectedDay} />
            ))}
          </Svg>
          <AxisLabels axis={axis} plot={plot} dayCount={dayCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: chartHeight },
  // locationX is relative to the touched view, so that view must be the chart itself.
  drawing: { pointerEvents: 'none' },
});
