import type { Leg } from './span';

/**
 * Adds up distance. With a pedometer, a GPS leg counts only as far as steps
 * confirm it, so drift and rides add nothing. Steps can arrive before or after
 * their leg, so a little of each is carried over.
 */
export interface Odometer {
  strideM: number;
  isPedometerActive: boolean;
  distanceM: number;
  /** Steps since the last leg or gap. */
  pendingSteps: number;
  /** Length of legs that no steps have confirmed yet. */
  unconfirmedM: number;
  /** Length that earlier steps can still confirm. */
  allowanceM: number;
  /** Length of the latest consecutive legs at walking speed without a step. */
  steplessM: number;
}

/** A step confirms more than one stride, because the stride is only an estimate from height. */
const maxStridesPerStep = 1.6;
const maxCarriedAllowanceM = 15;
const maxCarriedUnconfirmedM = 10;
/** A phone on a walking frame, pushchair or wheelchair senses no steps. GPS alone counts after this length. */
const maxSteplessM = 150;
const minWalkingSpeedMps = 0.3;
const maxWalkingSpeedMps = 2.5;

export function createOdometer(strideM: number, isPedometerActive: boolean): Odometer {
  return {
    strideM,
    isPedometerActive,
    distanceM: 0,
    pendingSteps: 0,
    unconfirmedM: 0,
    allowanceM: 0,
    steplessM: 0,
  };
}

export function countSteps(odometer: Odometer, stepCount: number): Odometer {
  return {
    ...odometer,
    isPedometerActive: odometer.isPedometerActive || stepCount > 0,
    pendingSteps: odometer.pendingSteps + stepCount,
  };
}

/** Counts the pending steps as steps × stride, for a time without usable fixes. */
export function countGap(odometer: Odometer): Odometer {
  const { strideM, isPedometerActive, distanceM, pendingSteps } = odometer;
  return {
    ...createOdometer(strideM, isPedometerActive),
    distanceM: distanceM + pendingSteps * strideM,
  };
}

export function countLeg(odometer: Odometer, leg: Leg): Odometer {
  if (!odometer.isPedometerActive) {
    return { ...odometer, distanceM: odometer.distanceM + leg.lengthM };
  }
  const hasSteps = odometer.pendingSteps > 0;
  const unconfirmedM = odometer.unconfirmedM + leg.lengthM;
  const allowanceM =
    odometer.allowanceM + odometer.pendingSteps * odometer.strideM * maxStridesPerStep;
  const confirmedM = Math.min(unconfirmedM, allowanceM);
  const distanceM = odometer.distanceM + confirmedM;
  const steplessM =
    !hasSteps && isAtWalkingSpeed(leg) ? odometer.steplessM + leg.lengthM - confirmedM : 0;

  if (steplessM >= maxSteplessM) {
    return {
      ...createOdometer(odometer.strideM, false),
      distanceM: distanceM + steplessM,
    };
  }
  return {
    ...odometer,
    distanceM,
    steplessM,
    pendingSteps: 0,
    allowanceM: Math.min(allowanceM - confirmedM, maxCarriedAllowanceM),
    unconfirmedM: Math.min(unconfirmedM - confirmedM, hasSteps ? maxCarriedUnconfirmedM : Infinity),
  };
}

function isAtWalkingSpeed({ speedMps }: Leg): boolean {
  return speedMps >= minWalkingSpeedMps && speedMps <= maxWalkingSpeedMps;
}
