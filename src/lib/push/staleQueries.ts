import type { QueryKey } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { queryRoots } from '../query/roots';

const {
  account,
  activity,
  events,
  exchanges,
  malls,
  notices,
  points,
  profile,
  program,
  ranking,
  rewardOptions,
} = queryRoots;

// A move to the other municipality changes all of these.
const staffEditedQueries = [
  account,
  events,
  exchanges,
  malls,
  notices,
  points,
  profile,
  program,
  rewardOptions,
];

/** The queries that each message makes out of date. */
export const staleQueriesByMessage: Record<Schemas['LiveMessage']['type'], QueryKey[]> = {
  // With the activity, Home's reads start together and become one request.
  ready: [...staffEditedQueries, activity],
  heartbeat: [],
  notice_published: [notices],
  notices_changed: [notices],
  exchange_fulfilled: [exchanges, points, account],
  exchange_rejected: [exchanges, points, account],
  exchange_changed: [exchanges],
  points_changed: [points, account],
  events_changed: [events],
  malls_changed: [malls],
  profile_changed: [...staffEditedQueries, ranking],
  program_changed: [program, profile, rewardOptions, exchanges],
  session_revoked: [],
};
