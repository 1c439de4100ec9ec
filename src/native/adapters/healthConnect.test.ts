import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
} from 'react-native-health-connect';

import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(async () => [{ accessType: 'read', recordType: 'Steps' }]),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  readRecords: jest.fn(),
}));

const createSensedRecord = (count: number, dataOrigin: string) => ({
  count,
  metadata: { dataOrigin, recordingMethod: 2 },
});
const createManualRecord = (count: number) => ({
  count,
  metadata: { dataOrigin: 'diary', recordingMethod: 3 },
});

/** Each record is returned on a page of its own. */
async function readSteps(aggregate: number, records: object[]): Promise<number> {
  (aggregateRecord as jest.Mock).mockResolvedValue({ COUNT_TOTAL: aggregate });
  (readRecords as jest.Mock).mockImplementation(async (_recordType, { pageToken = '0' }) => {
    const nextIndex = Number(pageToken) + 1;
    return {
      records: [records[Number(pageToken)]],
      pageToken: nextIndex < records.length ? String(nextIndex) : null,
    };
  });
  return (await healthConnect.readTotals(0, 86_400_000)).steps;
}

test('overlapping phone and watch records count as the aggregate', async () => {
  expect(
    await readSteps(7639, [createSensedRecord(6905, 'phone'), createSensedRecord(6500, 'watch')]),
  ).toBe(7639);
});

test('steps typed by hand do not count', async () => {
  expect(await readSteps(5050, [createSensedRecord(50, 'phone'), createManualRecord(5000)])).toBe(
    50,
  );
});

test('a typed entry that overlaps sensed steps does not remove them', async () => {
  expect(await readSteps(5000, [createSensedRecord(50, 'phone'), createManualRecord(5000)])).toBe(
    50,
  );
});

test.each([
  [1, 'unavailable'],
  [2, 'needsInstall'],
  [3, 'granted'],
])('SDK status %i gives access %s', async (sdkStatus, expected) => {
  jest.mocked(getSdkStatus).mockResolvedValue(sdkStatus);
  expect(await healthConnect.checkAccess()).toBe(expected);
});

test('access without the steps permission is not granted', async () => {
  jest.mocked(getSdkStatus).mockResolvedValue(3);
  jest
    .mocked(getGrantedPermissions)
    .mockResolvedValueOnce([{ accessType: 'read', recordType: 'Distance' }]);
  expect(await healthConnect.checkAccess()).toBe('undetermined');
});
