import type { Schemas } from '../../../src/api/types';
import { toWalkSummary } from '../../../src/models/walk/payload';
import { sampleMall } from '../../gps/sampleMall';
import { FakeProblem, type FakeRoutes } from '../routeTypes';
import { defineSlice } from '../state';

/** A deleted walk stays in the map as null, so that a late upload does not restore it. */
export const getWalks = defineSlice(() => new Map<string, Schemas['Walk'] | null>());
const getJoinedMallIds = defineSlice(() => new Set<string>());

export const walkRoutes: FakeRoutes = {
  listWalks: ({ resident }) => ({
    walks: [...getWalks(resident).values()]
      .flatMap(walk => (walk ? [toWalkSummary(walk)] : []))
      .reverse(),
  }),

  createWalk({ resident, body }) {
    if (!getWalks(resident).has(body.id)) {
      getWalks(resident).set(body.id, body);
    }
  },

  getWalk({ resident, id }) {
    const walk = getWalks(resident).get(id);
    if (!walk) {
      throw new FakeProblem(404, 'not_found');
    }
    return walk;
  },

  deleteWalk({ resident, id }) {
    getWalks(resident).set(id, null);
  },

  listMalls: ({ resident }) => ({
    malls: [{ ...sampleMall, joined: getJoinedMallIds(resident).has(sampleMall.id) }],
  }),

  joinMall({ resident, id }) {
    getJoinedMallIds(resident).add(id);
  },

  leaveMall({ resident, id }) {
    getJoinedMallIds(resident).delete(id);
  },
};
