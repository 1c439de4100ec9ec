import type { Leg } from './span';

/**
 * Adds up distance. With a pedometer, a GPS leg counts only as far as steps
 * confirm it, so drift and rides add nothing. Steps can arrive before or after
 * their leg, so a little of each is carried over.
 */
export type Odometer = {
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
};

/** A step confirms more than one stride, because the stride is only an estimate from height. */
const MAX_STRIDES_PER_STEP = 1.6;
const MAX_CARRIED_ALLOWANCE_M = 15;
const MAX_CARRIED_UNCONFIRMED_M = 10;
/** A phone on a walking frame, pushchair or wheelchair senses no steps. GPS alone counts after this length. */
const MAX_STEPLESS_M = 150;
const MIN_WALKING_SPEED_MPS = 0.3;
const MAX_WALKING_SPEED_MPS = 2.5;

export function createOdometer(
  strideM: number,
  isPedometerActive: boolean,
): Odometer {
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
    odometer.allowanceM +
    odometer.pendingSteps * odometer.strideM * MAX_STRIDES_PER_STEP;
  const confirmedM = Math.min(unconfirmedM, allowanceM);
  const distanceM = odometer.distanceM + confirmedM;
  const steplessM =
    !hasSteps && isAtWalkingSpeed(leg)
      ? odometer.steplessM + leg.lengthM - confirmedM
      : 0;

  if (steplessM >= MAX_STEPLESS_M) {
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
    allowanceM: Math.min(allowanceM - confirmedM, MAX_CARRIED_ALLOWANCE_M),
    unconfirmedM: Math.min(
      unconfirmedM - confirmedM,
      hasSteps ? MAX_CARRIED_UNCONFIRMED_M : Infinity,
    ),
  };
}

function isAtWalkingSpeed({ speedMps }: Leg): boolean {
  return speedMps >= MIN_WALKING_SPEED_MPS && speedMps <= MAX_WALKING_SPEED_MPS;
}
