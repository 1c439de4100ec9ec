import type { Schemas } from '../../src/api/types';
import type { Position } from '../../src/models/walk/geometry';

/** The south-west corner of sampleMall, and of the first mall in the server's demo data. */
export const mallOrigin: Position = [139.49, 35.7];

/** About 215 m from west to east, and 110 m from south to north. */
export const sampleMall: Omit<Schemas['Mall'], 'joined'> = {
  id: '3b0e6d0c-58a1-4c55-9a52-0f6f4a1f7e11',
  name: { ja: 'あおばモール', en: 'Aoba Mall' },
  address: { ja: '青葉市中央2-4-1', en: '2-4-1 Central, Aoba' },
  description: {
    ja: '1階を一周すると約500 mです。',
    en: 'One lap of the ground floor is about 500 m.',
  },
  opensAt: '09:00',
  closesAt: '21:00',
  boundary: [mallOrigin, [139.4924, 35.7], [139.4924, 35.701], [139.49, 35.701]],
};
