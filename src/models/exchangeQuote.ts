export interface ExchangeQuote {
  balance: number;
  units: number;
  /** At least 1, so that an unaffordable reward still shows its price. */
  maxUnits: number;
  points: number;
  /** Negative when the reward is not affordable. */
  balanceAfter: number;
}

/** Prices requestedUnits, lowered to what the balance and unitLimit allow. */
export function computeQuote(
  balance: number,
  pointsPerUnit: number,
  requestedUnits: number,
  unitLimit: number,
): ExchangeQuote {
  const maxUnits = Math.max(1, Math.min(unitLimit, Math.floor(balance / pointsPerUnit)));
  const units = Math.min(requestedUnits, maxUnits);
  const points = units * pointsPerUnit;
  return { balance, units, maxUnits, points, balanceAfter: balance - points };
}
