import type { HealthStore } from '../../src/native/healthStore';
import { createFakePermissions } from './permissions';
import type { Phone } from './phone';

export function createFakeHealthStore(phone: Phone): HealthStore {
  const permissions = createFakePermissions(phone);
  return {
    checkAccess: () => permissions.check('health'),
    requestAccess: () => permissions.request('health'),
    openSettings: permissions.openSettings,
    async readTotals(startMs, endMs) {
      const { healthSamples, isHealthStoreReadable } = phone.getState();
      if (!isHealthStoreReadable) {
        throw new Error('health store is unreadable');
      }
      const samples = healthSamples.filter(
        ({ time }) => Date.parse(time) >= startMs && Date.parse(time) < endMs,
      );
      return {
        steps: samples.reduce((sum, sample) => sum + sample.steps, 0),
        distanceM: samples.reduce((sum, sample) => sum + (sample.distanceM ?? 0), 0),
      };
    },
  };
}
