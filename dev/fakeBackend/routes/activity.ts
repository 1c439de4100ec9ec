import { mergeActivity } from '../../../src/models/activity';
import type { FakeRoutes } from '../routeTypes';

export const activityRoutes = {
  listActivity: ({ resident, query: { from = '', to = '' } }) => ({
    days: resident.days.filter(({ date }) => date >= from && date <= to),
  }),

  uploadActivity({ state, resident, body }) {
    const today = state.getToday();
    resident.days = mergeActivity(
      resident.days,
      body.days.filter(({ date }) => date <= today),
      resident.profile,
    );
    const error = {
      field: 'date',
      code: 'in_future',
      detail: 'date must not be after today',
    } as const;
    return {
      rejected: body.days.filter(({ date }) => date > today).map(({ date }) => ({ date, error })),
    };
  },
} satisfies FakeRoutes;
