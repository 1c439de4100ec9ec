import type { Schemas } from '../../src/api/types';

/** When the clocks of a test start: Friday noon in Tokyo, in fiscal year 2026. */
export const startTime = '2027-01-15T12:00:00+09:00';

export function createRegistration(
  municipality: Schemas['MunicipalityCode'] = 'A',
): Schemas['Registration'] {
  const districtId = { A: 'a-central', B: 'b-harbor' }[municipality];
  return {
    nickname: 'Walker',
    birthYear: 1958,
    gender: 'female',
    heightCm: 170,
    municipality,
    districtId,
    termsVersion: 1,
  };
}
