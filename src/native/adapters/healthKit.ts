import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthStore } from '../healthStore';

const stepType = 'HKQuantityTypeIdentifierStepCount';
const distanceType = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const authorization = { toRead: [stepType, distanceType] } as const;

export const healthKit: HealthStore = {
  async checkAccess() {
    if (!isHealthDataAvailable()) {
      return 'unavailable';
    }
    const status = await getRequestStatusForAuthorization(authorization);
    return status === AuthorizationRequestStatus.unnecessary ? 'undisclosed' : 'undetermined';
  },

  async requestAccess() {
    await requestAuthorization(authorization);
  },

  // An app's access is changed in the Health app, not on the app's own Settings page.
  openSettings: () => Linking.openURL('x-apple-health://'),

  async readTotals(startMs, endMs) {
    const filter = {
      // A sample that spans midnight belongs to the day on which it starts, and only to that day.
      date: { startDate: new Date(startMs), endDate: new Date(endMs), strictStartDate: true },
      metadata: {
        withMetadataKey: 'HKWasUserEntered',
        operatorType: ComparisonPredicateOperator.notEqualTo,
        value: true,
      },
    };
    // A statistics query removes the overlap between a phone and a watch; a sum of samples does not.
    const [steps, distance] = await Promise.all([
      queryStatisticsForQuantity(stepType, ['cumulativeSum'], { filter, unit: 'count' }),
      queryStatisticsForQuantity(distanceType, ['cumulativeSum'], { filter, unit: 'm' }),
    ]);
    return {
      steps: steps.sumQuantity?.quantity ?? 0,
      distanceM: distance.sumQuantity?.quantity ?? 0,
    };
  },
};
