import { parseQrPayload, typedCodeSchema } from './checkinCode';

const eventId = '01a30027-baab-7f1a-b155-1507d7afa578';

test('reads the event and the code from a poster', () => {
  expect(parseQrPayload(`sanpoint:checkin:${eventId}:042211`)).toEqual({ eventId, code: '042211' });
});

test.each([
  '',
  '12345674',
  'https://example.com/',
  'sanpoint:checkin:../account:042211',
  `sanpoint:checkin:${eventId}:04221`,
])('does not take %p for a check-in code', payload => {
  expect(parseQrPayload(payload)).toBeUndefined();
});

test.each(['042211', '042 211', ' 042-211 ', '０４２　２１１', '０４２ー２１１'])(
  'reads %p as 042211',
  code => {
    expect(typedCodeSchema.parse({ eventId, code }).code).toBe('042211');
  },
);

test.each(['', '04221', '0422110', 'O42211'])('refuses the typed code %p', code => {
  expect(typedCodeSchema.safeParse({ eventId, code }).success).toBe(false);
});
