import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/clock';
import { getMonthStart } from '../../models/months';
import {
  computeAverages,
  computeChange,
  computeTotal,
  graphs,
  listValues,
  type GraphDay,
  type GraphName,
} from '../../models/records/graphs';
import { useValueText } from './valueText';

/** The month's figures below a graph, and the graph's text for a screen reader. */
export function useGraphSummary(graphName: GraphName, month: string, days: GraphDay[]) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatter();
  const { formatValue, listReadings, describeValues } = useValueText();
  const graph = graphs[graphName];
  const [quantity] = graph.quantities;
  const values = listValues(days, quantity);
  const averages = computeAverages(days, graph);

  function formatChange(change: number | undefined): string {
    const magnitude = formatValue(quantity, change && Math.abs(change));
    return change ? (change < 0 ? '−' : '+') + magnitude : magnitude;
  }

  function listStats() {
    if (graph.shape === 'bar') {
      return [
        { value: formatValue(quantity, averages[quantity]), label: t('summary.dailyAverage') },
        { value: formatValue(quantity, computeTotal(values)), label: t('summary.total') },
      ];
    }
    const averageStats = listReadings(averages).map(({ figure, unit }) => ({
      value: figure,
      label: t('summary.average', { unit }),
    }));
    return graphName === 'bloodPressure'
      ? averageStats
      : [
          ...averageStats,
          { value: formatChange(computeChange(values)), label: t('summary.change') },
        ];
  }

  const describeExtremes = (pick: (...candidates: number[]) => number) =>
    describeValues(
      Object.fromEntries(
        graph.quantities
          .filter(name => averages[name] !== undefined)
          .map(name => [name, pick(...listValues(days, name))]),
      ),
    );

  return {
    stats: listStats(),
    description: t('summary.description', {
      graph: t(`graphs.${graphName}`),
      month: formatDate(getMonthStart(month), 'monthYear'),
      count: days.length,
      average: describeValues(averages),
      highest: describeExtremes(Math.max),
      lowest: describeExtremes(Math.min),
    }),
  };
}
