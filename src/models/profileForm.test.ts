import { formatEraYear } from './japaneseEra';
import { profileFormSchema } from './profileForm';

const validInput = {
  nickname: 'Walker',
  birthYear: '1958',
  gender: 'female',
  districtId: 'a-central',
  heightCm: '170',
};

test.each(['158.5', '158,5', '１５８．５', '１５８。５', ' 158.5 '])(
  'height %p is read as 158.5',
  heightCm => {
    expect(profileFormSchema.parse({ ...validInput, heightCm }).heightCm).toBe(158.5);
  },
);

test.each(['', '49', '251', '1e2', '1.5.8', '-170'])('height %p is refused', heightCm => {
  expect(profileFormSchema.safeParse({ ...validInput, heightCm }).success).toBe(false);
});

test.each([
  ['歩'.repeat(19) + '🚶‍♀️', true],
  ['歩'.repeat(21), false],
  ['　', false],
])('nickname %p is accepted: %p', (nickname, expected) => {
  expect(profileFormSchema.safeParse({ ...validInput, nickname }).success).toBe(expected);
});

test.each([
  [1958, '昭和33年'],
  [1989, '昭和64年・平成元年'],
  [2020, '令和2年'],
])('birth year %i is shown with %s', (year, expected) => {
  expect(formatEraYear(year)).toBe(expected);
});
