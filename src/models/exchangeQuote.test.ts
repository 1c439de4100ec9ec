import { computeQuote } from './exchangeQuote';

test.each([
  { balance: 520, requestedUnits: 1, units: 1, balanceAfter: 20 },
  { balance: 500, requestedUnits: 1, units: 1, balanceAfter: 0 },
  { balance: 400, requestedUnits: 1, units: 1, balanceAfter: -100 },
  { balance: 1499, requestedUnits: 3, units: 2, balanceAfter: 499 },
  { balance: 20_000, requestedUnits: 21, units: 20, balanceAfter: 10_000 },
])(
  'a balance of $balance prices $requestedUnits units as $units',
  ({ balance, requestedUnits, ...expected }) => {
    expect(computeQuote(balance, 500, requestedUnits, 20)).toMatchObject(expected);
  },
);
