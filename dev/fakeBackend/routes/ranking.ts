import { getPeriodStart, type RankingPeriod } from '../../../src/models/ranking';
import type { FakeRoutes } from '../routeTypes';

const otherWalkers = [
  { nickname: 'Riverside', steps: 9000 },
  { nickname: 'さんぽ好き', steps: 9000 },
  { nickname: 'Morning Walker', steps: 8000 },
  { nickname: 'てくてく', steps: 3500 },
];

export const rankingRoutes: FakeRoutes = {
  /** Ranks the resident's stored steps among the same sample walkers in every group. */
  getRanking({ state, resident: { profile, days }, query }) {
    const today = state.getToday();
    const periodStart = getPeriodStart(query.period as RankingPeriod, today);
    const snapshot = { periodStart, updatedAt: new Date(state.now()).toISOString() };
    if (query.scope === 'gender' && profile.gender === 'unanswered') {
      return { ...snapshot, participantCount: 0, rows: [], unrankedReason: 'gender_unanswered' };
    }
    const steps = days.reduce((sum, day) => sum + (day.date >= periodStart ? day.steps : 0), 0);
    const walkers = [
      ...otherWalkers.map(walker => ({ ...walker, isOwn: false })),
      ...(steps > 0 ? [{ nickname: profile.nickname, steps, isOwn: true }] : []),
    ].sort((first, second) => second.steps - first.steps);
    const rows = walkers.map(walker => ({
      ...walker,
      rank: 1 + walkers.findIndex(other => other.steps === walker.steps),
    }));
    const age = Number(today.slice(0, 4)) - profile.birthYear;
    return {
      ...snapshot,
      ageBand: query.scope === 'age_band' ? age - (age % 10) : undefined,
      participantCount: rows.length,
      rows,
      own: rows.find(row => row.isOwn),
      unrankedReason: steps > 0 ? undefined : 'no_steps',
    };
  },
};
