import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/clock';
import type { Quantity, Values } from '../../models/records/graphs';

/** A value as it is shown: "118/76" and "mmHg". */
export interface Reading {
  figure: string;
  unit: string;
  /** Names the quantity where the unit does not: "Body fat 27.5 %". */
  text: string;
}

// Blood pressure is one reading, listed under systolic.
const readingOrder = [
  'steps',
  'distanceKm',
  'kcal',
  'weightKg',
  'bmi',
  'systolic',
  'bodyFatPct',
  'muscleKg',
  'pulse',
] as const;

function countFractionDigits(quantity: Quantity, value: number): number {
  switch (quantity) {
    case 'distanceKm':
    case 'bmi':
      return 1;
    case 'weightKg':
    case 'bodyFatPct':
    case 'muscleKg':
      // Some scales read to 0.05 kg.
      return Math.round(value * 100) % 10 === 0 ? 1 : 2;
    default:
      return 0;
  }
}

export function useValueText() {
  const { t } = useTranslation('records');
  const { formatNumber } = useFormatter();

  function formatValue(quantity: Quantity, value: number | undefined): string {
    return value === undefined ? '–' : formatNumber(value, countFractionDigits(quantity, value));
  }

  function listReadings(values: Values): Reading[] {
    return readingOrder.flatMap(quantity => {
      const parts: Quantity[] = quantity === 'systolic' ? ['systolic', 'diastolic'] : [quantity];
      if (parts.every(part => values[part] === undefined)) {
        return [];
      }
      const figure = parts.map(part => formatValue(part, values[part])).join('/');
      return { figure, unit: t(`units.${quantity}`), text: t(`readings.${quantity}`, { figure }) };
    });
  }

  const describeValues = (values: Values) =>
    listReadings(values)
      .map(reading => reading.text)
      .join(', ');

  return { formatValue, listReadings, describeValues };
}
