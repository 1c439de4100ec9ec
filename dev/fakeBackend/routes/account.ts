import { randomUUID } from 'node:crypto';

import { codeLengths, normalizeCode } from '../../../src/models/accountCode';
import { msPerDay } from '../../../src/models/dates';
import { FakeProblem, type FakeRoutes } from '../routeTypes';
import { defineSlice, type FakeResident, type FakeState } from '../state';
import { getExchanges } from './exchanges';
import { getHealthRecords } from './healthRecords';
import { getBalance } from './points';
import { getWalks } from './walks';

type CodeKind = keyof typeof codeLengths;

interface StoredCode {
  value: string;
  expiresAtMs: number;
  failureCount: number;
  lockedUntilMs: number;
}

const maxFailureCount = 5;
const lockDurationMs = 3_600_000;

export const getCodes = defineSlice(() => new Map<CodeKind, StoredCode>());

function issueCode(resident: FakeResident, kind: CodeKind, expiresAtMs: number): string {
  const value = normalizeCode(randomUUID()).slice(0, codeLengths[kind]);
  getCodes(resident).set(kind, { value, expiresAtMs, failureCount: 0, lockedUntilMs: 0 });
  return value;
}

function findCode(state: FakeState, typedCode: string) {
  for (const resident of state.residents) {
    for (const [kind, code] of getCodes(resident)) {
      if (code.value === normalizeCode(typedCode) && state.now() < code.expiresAtMs) {
        return { resident, kind, code };
      }
    }
  }
  throw new FakeProblem(422, 'invalid_code');
}

function checkBirthYear(code: StoredCode, isCorrect: boolean, nowMs: number): void {
  if (!isCorrect && nowMs >= code.lockedUntilMs) {
    code.failureCount += 1;
    if (code.failureCount % maxFailureCount !== 0) {
      throw new FakeProblem(422, 'invalid_code');
    }
    code.lockedUntilMs = nowMs + lockDurationMs;
  }
  if (nowMs < code.lockedUntilMs) {
    const retryAfterSeconds = Math.ceil((code.lockedUntilMs - nowMs) / 1000);
    throw new FakeProblem(429, 'transfer_locked', { retryAfterSeconds });
  }
}

const countStored = (records: Map<string, unknown>) => [...records.values()].filter(Boolean).length;

export const accountRoutes: FakeRoutes = {
  issueTransferCode({ state, resident }) {
    const expiresAtMs = state.now() + msPerDay;
    return {
      code: issueCode(resident, 'transfer', expiresAtMs),
      expiresAt: new Date(expiresAtMs).toISOString(),
    };
  },

  issueRecoveryCode: ({ resident }) => ({ code: issueCode(resident, 'recovery', Infinity) }),

  redeemTransferCode({ state, body }) {
    const { resident, kind, code } = findCode(state, body.code);
    checkBirthYear(code, body.birthYear === resident.profile.birthYear, state.now());
    getCodes(resident).delete(kind);
    state.revokedTokens.add(resident.token);
    resident.token = randomUUID();
    return { token: resident.token, profile: resident.profile };
  },

  getAccountSummary: ({ state, resident }) => ({
    hasRecoveryCode: getCodes(resident).has('recovery'),
    balance: getBalance(state, resident),
    pendingPoints: resident.pointLines.reduce(
      (sum, line) => sum + (line.status === 'pending' ? line.amount : 0),
      0,
    ),
    openExchangeCount: getExchanges(resident).filter(({ status }) => status === 'requested').length,
    giftCodeCount: getExchanges(resident).flatMap(({ giftCodes }) => giftCodes).length,
    healthRecordCount: countStored(getHealthRecords(resident)),
    walkCount: countStored(getWalks(resident)),
    activityDayCount: resident.days.length,
  }),

  deleteAccount({ state, resident }) {
    state.revokedTokens.add(resident.token);
    state.residents = state.residents.filter(other => other !== resident);
  },
};
