import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/clock';
import type { Axis } from '../../models/chartAxis';
import { AppText } from '../AppText';
import { valueLabelWidth, type Plot } from './geometry';

const labelledDays = [1, 8, 15, 22, 29];
const dayLabelWidth = 24;
const halfLineHeight = 8;

export function AxisLabels({ axis, plot, dayCount }: { axis: Axis; plot: Plot; dayCount: number }) {
  const { formatNumber } = useFormatter();
  return (
    <View style={StyleSheet.absoluteFill}>
      {axis.ticks.map(tick => (
        <AppText
          key={`value-${tick}`}
          variant="micro"
          tone="textMuted"
          style={[styles.value, { top: plot.getY(tick) - halfLineHeight }]}
        >
          {formatNumber(tick, axis.fractionDigits)}
        </AppText>
      ))}
      {labelledDays
        .filter(day => day <= dayCount)
        .map(day => (
          <AppText
            key={`day-${day}`}
            variant="micro"
            tone="textMuted"
            style={[styles.day, { left: plot.getX(day) - dayLabelWidth / 2 }]}
          >
            {day}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', right: 0, minWidth: valueLabelWidth, textAlign: 'right' },
  day: { position: 'absolute', bottom: 0, width: dayLabelWidth, textAlign: 'center' },
});
