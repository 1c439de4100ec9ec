import type { Schemas } from '../../api/types';
import type { HealthRecord } from './healthRecord';
import type { Measurement } from './healthRecordForm';

export type Quantity = 'steps' | 'distanceKm' | 'kcal' | 'bmi' | Measurement;
export type Values = Partial<Record<Quantity, number>>;

interface Graph {
  shape: 'bar' | 'line';
  quantities: [Quantity, ...Quantity[]];
  /** The axis covers at least this much, so that a small change looks small. */
  minSpan: number;
}

export const graphs = {
  steps: { shape: 'bar', quantities: ['steps'], minSpan: 4000 },
  distance: { shape: 'bar', quantities: ['distanceKm'], minSpan: 3 },
  calories: { shape: 'bar', quantities: ['kcal'], minSpan: 100 },
  weight: { shape: 'line', quantities: ['weightKg'], minSpan: 3 },
  bodyFat: { shape: 'line', quantities: ['bodyFatPct'], minSpan: 3 },
  muscle: { shape: 'line', quantities: ['muscleKg'], minSpan: 3 },
  bmi: { shape: 'line', quantities: ['bmi'], minSpan: 1.5 },
  bloodPressure: { shape: 'line', quantities: ['systolic', 'diastolic', 'pulse'], minSpan: 40 },
} satisfies Record<string, Graph>;

export type GraphName = keyof typeof graphs;
export const graphNames = Object.keys(graphs) as GraphName[];

export interface GraphDay {
  date: string;
  values: Values;
  unsentStatus?: HealthRecord['unsentStatus'];
}

function pickValues(source: Values, quantities: Quantity[]): Values {
  return Object.fromEntries(
    quantities.filter(name => source[name] !== undefined).map(name => [name, source[name]]),
  );
}

function hasValue(source: Values, { quantities }: Graph): boolean {
  return quantities.some(name => source[name] !== undefined);
}

/** A day without steps is a day on which nothing was counted, so it is left out of averages. */
export function toActivityDays(days: Schemas['DailyActivity'][], graph: Graph): GraphDay[] {
  return days
    .filter(({ steps }) => steps > 0)
    .map(({ date, steps, distanceM, kcal }) => ({
      date,
      values: pickValues({ steps, distanceKm: distanceM / 1000, kcal }, graph.quantities),
    }));
}

/** A date with several records shows the last reading of each quantity. records are oldest first. */
export function toBodyDays(records: HealthRecord[], graph: Graph): GraphDay[] {
  const daysByDate = new Map<string, GraphDay>();
  for (const record of records.filter(candidate => hasValue(candidate, graph))) {
    const { date, unsentStatus } = record;
    const values = { ...daysByDate.get(date)?.values, ...pickValues(record, graph.quantities) };
    daysByDate.set(date, { date, values, unsentStatus });
  }
  return [...daysByDate.values()];
}

/** Returns the first graph on which one of the values appears. */
export function findGraphName(values: Values): GraphName | undefined {
  return graphNames.find(name => hasValue(values, graphs[name]));
}

export function listValues(days: GraphDay[], quantity: Quantity): number[] {
  return days.flatMap(day => day.values[quantity] ?? []);
}

export function computeTotal(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Averages each quantity over the days that have it, to one decimal. */
export function computeAverages(days: GraphDay[], { quantities }: Graph): Values {
  const averages: Values = {};
  for (const quantity of quantities) {
    const values = listValues(days, quantity);
    if (values.length > 0) {
      averages[quantity] = Math.round((computeTotal(values) / values.length) * 10) / 10;
    }
  }
  return averages;
}

/** The last value minus the first, or undefined for fewer than two values. */
export function computeChange(values: number[]): number | undefined {
  const [first, ...later] = values;
  const last = later.at(-1);
  return first === undefined || last === undefined ? undefined : last - first;
}
