import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../../src/api/types';
import { FakeProblem, type FakeRoutes } from '../routeTypes';
import { defineSlice } from '../state';
import { createPointLine, getBalance } from './points';

function createOption(
  id: string,
  kind: Schemas['RewardOption']['kind'],
  name: Schemas['LocalizedText'],
): Schemas['RewardOption'] {
  const instructions = {
    ja: 'お店やアプリでコードを伝えてください。',
    en: 'Give the code in the shop or its app.',
  };
  return { id, kind, name, instructions, pointsPerUnit: 500 };
}

export const getRewardOptions = defineSlice(() => ({
  A: [
    createOption('a-cashless', 'gift_code', {
      ja: 'キャッシュレスギフトコード',
      en: 'Cashless gift code',
    }),
  ],
  B: [
    createOption('b-choice', 'gift_code', { ja: 'えらべるギフト', en: 'Choice-of-payment gift' }),
    createOption('b-voucher', 'voucher', { ja: '商店会共通商品券', en: 'Local shopping voucher' }),
  ],
}));

/** A resident's exchanges, newest first. */
export const getExchanges = defineSlice<Schemas['ExchangeDetail'][]>(() => []);

export const exchangeRoutes: FakeRoutes = {
  listRewardOptions: ({ state, resident }) => ({
    options: getRewardOptions(state)[resident.profile.municipality],
  }),

  createExchange({ state, resident, body: { optionId, units } }) {
    const option = getRewardOptions(state)[resident.profile.municipality].find(
      ({ id }) => id === optionId,
    );
    if (!option) {
      throw new FakeProblem(422, 'invalid_input');
    }
    const points = units * option.pointsPerUnit;
    if (points > getBalance(state, resident)) {
      throw new FakeProblem(409, 'not_enough_points');
    }
    const exchange: Schemas['Exchange'] = {
      id: randomUUID(),
      option,
      units,
      points,
      status: 'requested',
      createdAt: new Date(state.now()).toISOString(),
    };
    getExchanges(resident).unshift({ ...exchange, giftCodes: [] });
    resident.pointLines.push(
      createPointLine({
        date: state.getToday(),
        kind: 'exchange',
        amount: -points,
        exchange: { id: exchange.id, optionName: option.name, status: exchange.status },
      }),
    );
    return exchange;
  },

  listExchanges: ({ resident }) => ({
    exchanges: getExchanges(resident).map(exchange => ({ ...exchange, giftCodes: undefined })),
  }),

  getExchange({ resident, id }) {
    const exchange = getExchanges(resident).find(candidate => candidate.id === id);
    if (!exchange) {
      throw new FakeProblem(404, 'not_found');
    }
    return exchange;
  },
};
