import { v4 as createUuid } from 'uuid';

import type { Device } from '../../native/device';
import type { PushGateway } from '../../native/pushGateway';
import { openLiveSocket } from './liveSocket';

const installationIdKey = 'installation-id';

/** The production PushGateway: a WebSocket to the app's own server, with no push vendor. */
export function createWebSocketGateway(device: Device, sessionToken: string): PushGateway {
  return {
    async register() {
      const installationId = (await device.storage.getItem(installationIdKey)) ?? createUuid();
      await device.storage.setItem(installationIdKey, installationId);
      return installationId;
    },
    onMessage: callback => openLiveSocket(device, sessionToken, callback),
    onOpen: device.notifier.onPress,
  };
}
