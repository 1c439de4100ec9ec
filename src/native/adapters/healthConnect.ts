import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthStore } from '../healthStore';

type RecordType = 'Steps' | 'Distance';
type HealthRecord = RecordResult<'Steps'> | RecordResult<'Distance'>;
type TimeRange = { operator: 'between'; startTime: string; endTime: string };

const installUrl = 'market://details?id=com.google.android.apps.healthdata';

async function isReadGranted(recordType: RecordType): Promise<boolean> {
  const granted = await getGrantedPermissions();
  return granted.some(
    permission => permission.recordType === recordType && permission.accessType === 'read',
  );
}

async function listRecords(recordType: RecordType, timeRangeFilter: TimeRange) {
  const records: HealthRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    // The library's result type does not distribute over a union of record types.
    records.push(...(page.records as HealthRecord[]));
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** An aggregate has no duplicates, but includes what was typed by hand. */
async function subtractManualEntries(
  aggregate: number,
  recordType: RecordType,
  timeRange: TimeRange,
): Promise<number> {
  if (aggregate === 0) {
    return 0;
  }
  let manualTotal = 0;
  const sensedTotalByOrigin = new Map<string | undefined, number>();
  for (const record of await listRecords(recordType, timeRange)) {
    const amount = 'count' in record ? record.count : record.distance.inMeters;
    const origin = record.metadata?.dataOrigin;
    if (record.metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY) {
      manualTotal += amount;
    } else {
      sensedTotalByOrigin.set(origin, (sensedTotalByOrigin.get(origin) ?? 0) + amount);
    }
  }
  // Where a typed entry overlaps sensed ones the aggregate holds only one of them, and the
  // subtraction alone would lose sensed steps. One app's sensed total is then the lower bound.
  return Math.min(aggregate, Math.max(aggregate - manualTotal, 0, ...sensedTotalByOrigin.values()));
}

async function readSteps(timeRangeFilter: TimeRange): Promise<number> {
  const { COUNT_TOTAL } = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
  return subtractManualEntries(COUNT_TOTAL, 'Steps', timeRangeFilter);
}

async function readDistanceM(timeRangeFilter: TimeRange): Promise<number> {
  const { DISTANCE } = await aggregateRecord({ recordType: 'Distance', timeRangeFilter });
  return subtractManualEntries(DISTANCE.inMeters, 'Distance', timeRangeFilter);
}

export const healthConnect: HealthStore = {
  async checkAccess() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
      return 'needsInstall';
    }
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) {
      return 'unavailable';
    }
    return (await isReadGranted('Steps')) ? 'granted' : 'undetermined';
  },

  async requestAccess() {
    await requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'Distance' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  },

  async openSettings() {
    const isInstalled = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
    return isInstalled ? openHealthConnectSettings() : Linking.openURL(installUrl);
  },

  async readTotals(startMs, endMs) {
    const timeRange: TimeRange = {
      operator: 'between',
      startTime: new Date(startMs).toISOString(),
      endTime: new Date(endMs).toISOString(),
    };
    const steps = await readSteps(timeRange);
    // The resident can allow steps without distance.
    const hasDistance = steps > 0 && (await isReadGranted('Distance'));
    return { steps, distanceM: hasDistance ? await readDistanceM(timeRange) : 0 };
  },
};
