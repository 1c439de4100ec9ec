import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import type { Series, SeriesStyle } from '../../components/charts/geometry';
import { LegendMarker } from '../../components/charts/marks';
import { MonthChart } from '../../components/charts/MonthChart';
import { StatRow } from '../../components/StatRow';
import { useFormatter } from '../../hooks/clock';
import { computeBarAxis, computeLineAxis } from '../../models/chartAxis';
import { countMonthDays, getDayOfMonth } from '../../models/months';
import {
  graphs,
  listValues,
  type GraphDay,
  type GraphName,
  type Quantity,
} from '../../models/records/graphs';
import { useGraphSummary } from './graphSummary';
import { UnsentBadge } from './UnsentBadge';
import { useValueText } from './valueText';

const defaultStyle: SeriesStyle = { color: 'graphic', marker: 'circle' };
const seriesStyles: Partial<Record<Quantity, SeriesStyle>> = {
  diastolic: { color: 'warning', marker: 'square' },
  pulse: { color: 'textMuted', marker: 'diamond', isDashed: true },
};

function toSeries(days: GraphDay[], quantity: Quantity): Series {
  const points = days.flatMap(({ date, values, unsentStatus }) => {
    const value = values[quantity];
    return value === undefined
      ? []
      : { day: getDayOfMonth(date), value, isHollow: unsentStatus !== undefined };
  });
  return { name: quantity, points, ...(seriesStyles[quantity] ?? defaultStyle) };
}

interface GraphViewProps {
  graphName: GraphName;
  month: string;
  /** Oldest first. */
  days: GraphDay[];
  /** Selected until another day is touched. */
  lastDay: GraphDay;
}

export function GraphView({ graphName, month, days, lastDay }: GraphViewProps) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatter();
  const { listReadings, describeValues } = useValueText();
  const { stats, description } = useGraphSummary(graphName, month, days);
  const [touchedDay, setTouchedDay] = useState<number>();
  const { shape, quantities, minSpan } = graphs[graphName];
  const selected = days.find(({ date }) => getDayOfMonth(date) === touchedDay) ?? lastDay;
  const selectedDate = formatDate(selected.date, 'weekdayDayMonth');
  const [reading, extraReading] = listReadings(selected.values);
  const values = quantities.flatMap(quantity => listValues(days, quantity));

  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText>
            <AppText variant="figure">{reading?.figure}</AppText> {reading?.unit}
          </AppText>
          <UnsentBadge status={selected.unsentStatus} />
        </View>
        <AppText variant="caption" tone="textMuted">
          {extraReading ? `${selectedDate} · ${extraReading.text}` : selectedDate}
        </AppText>
      </View>
      <MonthChart
        shape={shape}
        series={quantities.map(quantity => toSeries(days, quantity))}
        axis={(shape === 'bar' ? computeBarAxis : computeLineAxis)(values, minSpan)}
        dayCount={countMonthDays(month)}
        selectableDays={days.map(({ date }) => getDayOfMonth(date))}
        selectedDay={getDayOfMonth(selected.date)}
        onSelect={setTouchedDay}
        summary={description}
        selectionText={`${selectedDate}: ${describeValues(selected.values)}`}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {graphName === 'bloodPressure' &&
          graphs.bloodPressure.quantities.map(quantity => (
            <LegendItem key={quantity} quantity={quantity} label={t(`fields.${quantity}`)} />
          ))}
        {days.some(day => day.unsentStatus) && (
          <LegendItem quantity={quantities[0]} label={t('unsent.legend')} isHollow />
        )}
      </View>
      <Divider />
      <StatRow stats={stats} />
    </>
  );
}

function LegendItem({
  quantity,
  label,
  isHollow,
}: {
  quantity: Quantity;
  label: string;
  isHollow?: boolean;
}) {
  return (
    <View className="flex-row items-center gap-1.5">
      <LegendMarker seriesStyle={seriesStyles[quantity] ?? defaultStyle} isHollow={isHollow} />
      <AppText variant="caption" tone="textMuted" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
