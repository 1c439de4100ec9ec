import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../../src/api/types';
import { computeStepPoints, getFiscalYear, markExpired } from '../../../src/models/points';
import type { FakeRoutes } from '../routeTypes';
import type { FakeResident, FakeState } from '../state';

type Line = Schemas['PointHistoryLine'];

const datesPerPage = 30;

export function createPointLine(
  fields: Pick<Line, 'date' | 'kind' | 'amount'> & Partial<Line>,
): Line {
  return { id: randomUUID(), status: 'confirmed', expired: false, note: '', ...fields };
}

function listLines(state: FakeState, resident: FakeResident): Line[] {
  const stepLines = resident.days
    .filter(({ date, steps }) => date < state.getToday() && computeStepPoints(steps) > 0)
    .map(({ date, steps }) =>
      createPointLine({ date, steps, kind: 'steps', amount: computeStepPoints(steps) }),
    );
  return [...resident.pointLines, ...stepLines].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
}

function sumConfirmed(lines: Line[]): number {
  return lines.reduce((sum, line) => sum + (line.status === 'confirmed' ? line.amount : 0), 0);
}

export function getBalance(
  state: FakeState,
  resident: FakeResident,
  fiscalYear = getFiscalYear(state.getToday()),
): number {
  return sumConfirmed(
    listLines(state, resident).filter(line => getFiscalYear(line.date) === fiscalYear),
  );
}

export const pointRoutes = {
  getPoints({ state, resident }) {
    const date = state.getToday();
    const fiscalYear = getFiscalYear(date);
    const lines = listLines(state, resident);
    const earlierYears = [...new Set(lines.map(line => getFiscalYear(line.date)))].filter(
      year => year < fiscalYear,
    );
    return {
      date,
      fiscalYear,
      expiresOn: `${fiscalYear + 1}-03-31`,
      balance: getBalance(state, resident),
      earnedToday: sumConfirmed(lines.filter(line => line.date === date && line.kind === 'event')),
      earlierYears: earlierYears.map(year => ({
        fiscalYear: year,
        expiredPoints: getBalance(state, resident, year),
      })),
    };
  },

  listPointHistory({ state, resident, query }) {
    const fiscalYear = Number(query.fiscalYear);
    const { before = '9999-12-31' } = query;
    const lines = listLines(state, resident).filter(
      line => getFiscalYear(line.date) === fiscalYear && line.date < before,
    );
    const dates = [...new Set(lines.map(line => line.date))];
    const nextBefore = dates.length > datesPerPage ? dates[datesPerPage - 1] : undefined;
    return {
      lines: lines
        .filter(line => line.date >= (nextBefore ?? ''))
        .map(line => markExpired(line, fiscalYear, state.getToday())),
      nextBefore,
    };
  },
} satisfies FakeRoutes;
