import { queryStatisticsForQuantity } from '@kingstinct/react-native-healthkit';

import { healthKit } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  ComparisonPredicateOperator: { notEqualTo: 5 },
  getRequestStatusForAuthorization: async () => 2,
  isHealthDataAvailable: () => true,
  queryStatisticsForQuantity: jest.fn(async () => ({ sources: [] })),
}));

test('steps are a cumulative sum without entries typed by hand', async () => {
  await healthKit.readTotals(0, 86_400_000);
  expect(queryStatisticsForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    {
      unit: 'count',
      filter: {
        date: { startDate: new Date(0), endDate: new Date(86_400_000), strictStartDate: true },
        metadata: { withMetadataKey: 'HKWasUserEntered', operatorType: 5, value: true },
      },
    },
  );
});

test('a day without samples is zero', async () => {
  expect(await healthKit.readTotals(0, 86_400_000)).toEqual({ steps: 0, distanceM: 0 });
});

test('a locked store rejects instead of reporting zero', async () => {
  jest
    .mocked(queryStatisticsForQuantity)
    .mockRejectedValueOnce(new Error('Protected health data is inaccessible'));
  await expect(healthKit.readTotals(0, 86_400_000)).rejects.toThrow('inaccessible');
});

test('an answered prompt is not reported as granted', async () => {
  expect(await healthKit.checkAccess()).toBe('undisclosed');
});
