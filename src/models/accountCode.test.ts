import { redemptionFormSchema, splitCode } from './accountCode';

const parseCode = (code: string) => redemptionFormSchema.safeParse({ code, birthYear: '1958' });

test.each([
  'AC34XY79',
  'ac34-xy79',
  ' AC34 XY79\n',
  'ＡＣ３４　ｘｙ７９',
  'AC34ーXY79',
  'AC34ｰXY79',
  'AC34−XY79',
  'AC34－XY79',
])('reads %j as AC34XY79', text => {
  expect(parseCode(text).data?.code).toBe('AC34XY79');
});

test('accepts a recovery code', () => {
  expect(parseCode('AC34 XY79 HJKM 6677').success).toBe(true);
});

test.each(['', 'AC34XY7', 'AC34XY79A', 'あいうえおかきく'])('refuses %j', text => {
  expect(parseCode(text).success).toBe(false);
});

test('shows a code in groups of four', () => {
  expect(splitCode('AC34XY79')).toEqual(['AC34', 'XY79']);
});
