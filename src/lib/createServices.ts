import { createApiClient, type ApiClientOptions } from '../api/client';
import { createI18n, resolveLanguage } from '../i18n';
import type { Device } from '../native/device';
import { createPreferencesStore } from '../stores/preferences';
import { coalesceRuns } from './coalesce';
import { createPermissionService } from './permissions';
import { createProgramClock } from './programClock';
import { connectQueryManagers, createQueryClient } from './query/client';
import { createSession } from './session/session';
import { createTransfer } from './session/transfer';

export type Services = ReturnType<typeof createServices>;

/** Builds the app's React-free services, which the screens and the background tasks share. */
export function createServices(device: Device) {
  const preferences = createPreferencesStore(device.storage);
  const getLanguage = () =>
    resolveLanguage(preferences.getState().language, device.getLanguageTag());
  const i18n = createI18n(getLanguage());
  const clock = createProgramClock(device);
  const permissions = createPermissionService(device);
  const apiOptions: ApiClientOptions = {
    serverUrl: device.serverUrl,
    isOnline: device.isOnline.get,
    onServerTime: clock.synchronize,
  };
  const session = createSession({ device, clock, permissions, i18n, apiOptions });
  const publicApi = createApiClient(apiOptions);
  const transfer = createTransfer(session, publicApi, device.secureStorage);

  const start = coalesceRuns(async () => {
    const { status } = session.store.getState();
    if (device.isTablet || (status !== 'loading' && status !== 'storageUnreadable')) {
      return;
    }
    try {
      await Promise.all([preferences.load(), clock.load(), permissions.load()]);
      void permissions.refresh();
      await session.restore();
      void transfer.resume();
    } catch {
      session.store.setState({ status: 'storageUnreadable' }, true);
    }
  });

  function applyLanguage() {
    if (i18n.language !== getLanguage()) {
      void i18n.changeLanguage(getLanguage());
    }
  }

  connectQueryManagers(device);
  preferences.subscribe(applyLanguage);
  device.isOnline.subscribe(isOnline => {
    if (isOnline) {
      void start().then(transfer.resume);
    }
  });
  device.isForeground.subscribe(isForeground => {
    if (isForeground) {
      applyLanguage();
      void permissions.refresh();
      // Storage that was unreadable in the background, on a locked phone, is readable now.
      void start().then(transfer.resume);
    }
  });

  return {
    device,
    i18n,
    preferences,
    clock,
    permissions,
    session,
    transfer,
    /** For the operations that need no session. */
    publicApi,
    publicQueryClient: createQueryClient(),
    /** Loads stored state and opens the stored account. Calling it again is harmless. */
    start,
  };
}
