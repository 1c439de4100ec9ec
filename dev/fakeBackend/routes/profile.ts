import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../../src/api/types';
import { FakeProblem, type FakeRoutes } from '../routeTypes';

function createMunicipality(
  code: 'A' | 'B',
  name: Schemas['LocalizedText'],
  districts: Schemas['District'][],
): Schemas['Municipality'] {
  return {
    code,
    name,
    districts,
    contactPhone: '000-555-0100',
    contactEmail: 'health@town.example',
    contactHours: { ja: '平日 9:00〜17:00', en: 'Weekdays 9:00–17:00' },
    terms: {
      version: 1,
      body: { ja: 'ポイントは毎年3月31日に失効します。', en: 'Points expire every 31 March.' },
    },
  };
}

const municipalities = [
  createMunicipality('A', { ja: '青葉市', en: 'Aoba City' }, [
    { id: 'a-central', name: { ja: '中央地区', en: 'Central' } },
    { id: 'a-east', name: { ja: '東地区', en: 'East' } },
  ]),
  createMunicipality('B', { ja: '港町', en: 'Minato Town' }, [
    { id: 'b-harbor', name: { ja: '港地区', en: 'Harbor' } },
  ]),
];

function getResidenceNames(code: string, districtId: string) {
  const municipality = municipalities.find(candidate => candidate.code === code);
  const district = municipality?.districts.find(candidate => candidate.id === districtId);
  if (!municipality || !district) {
    throw new FakeProblem(422, 'invalid_input', {
      errors: [{ field: 'districtId', code: 'invalid', detail: 'unknown district' }],
    });
  }
  return { municipalityName: municipality.name, districtName: district.name };
}

export const profileRoutes: FakeRoutes = {
  getProgram: () => ({ municipalities }),

  register({ state, body }) {
    const token = randomUUID();
    const profile = {
      ...body,
      ...getResidenceNames(body.municipality, body.districtId),
      id: randomUUID(),
      participantNumber: '12345674',
      registeredOn: state.getToday(),
      suspended: false,
    };
    state.residents.push({ token, profile, days: [], pointLines: [] });
    return { token, profile };
  },

  getProfile: ({ resident }) => resident.profile,

  updateProfile: ({ resident: { profile }, body }) =>
    Object.assign(profile, getResidenceNames(profile.municipality, body.districtId), body),
};
