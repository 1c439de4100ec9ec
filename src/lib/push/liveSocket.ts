import type { Schemas } from '../../api/types';
import type { Device } from '../../native/device';
import { computeBackoffMs } from '../backoff';

const readyTimeoutMs = 15_000;
// The server sends a heartbeat every 30 s.
const silenceTimeoutMs = 45_000;
// Keeps the backoff at about a minute.
const maxCountedFailures = 6;
// Spreads the reconnections after a server closes all of its sockets at once.
const reconnectWindowMs = 5000;

type SocketDevice = Pick<Device, 'serverUrl' | 'now' | 'isOnline' | 'isForeground'>;

/**
 * Keeps an authenticated socket to /live until the returned function is called.
 * An open socket stays in the background, but a new one is made only in the foreground.
 */
export function openLiveSocket(
  device: SocketDevice,
  sessionToken: string,
  onMessage: (message: Schemas['LiveMessage']) => void,
): () => void {
  let socket: WebSocket | undefined;
  /** The silence timeout while there is a socket, and the retry delay while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastMessageMs = 0;
  let failureCount = 0;

  function restartTimer(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(socket ? handleLoss : connect, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function handleLoss() {
    disconnect();
    failureCount = Math.min(failureCount + 1, maxCountedFailures);
    restartTimer(computeBackoffMs(failureCount) + Math.random() * reconnectWindowMs);
  }

  function handleFrame(json: string) {
    failureCount = 0;
    lastMessageMs = device.now();
    restartTimer(silenceTimeoutMs);
    onMessage(JSON.parse(json));
  }

  function connect() {
    disconnect();
    if (!device.isOnline.get() || !device.isForeground.get()) {
      return;
    }
    const hello: Schemas['LiveHello'] = { token: sessionToken };
    socket = new WebSocket(`${device.serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket?.send(JSON.stringify(hello));
    socket.onmessage = event => handleFrame(event.data);
    socket.onclose = handleLoss;
    restartTimer(readyTimeoutMs);
  }

  // Timers stand still in the background, so the silence timeout may not have noticed a dead socket.
  function handleForegroundChange(isForeground: boolean) {
    if (isForeground && (!socket || device.now() - lastMessageMs > silenceTimeoutMs)) {
      connect();
    }
  }

  const subscriptions = [
    device.isOnline.subscribe(connect),
    device.isForeground.subscribe(handleForegroundChange),
  ];
  connect();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    disconnect();
  };
}
