import { createPhone, createPhoneFlag, type PhoneState } from '../../../dev/standIns/phone';
import { openLiveSocket } from './liveSocket';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  receive(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

function open(overrides: Partial<PhoneState> = {}) {
  const phone = createPhone(overrides);
  const onMessage = jest.fn();
  const device = {
    serverUrl: 'https://sanpoint.example',
    now: () => Date.now(),
    isOnline: createPhoneFlag(phone, 'isOnline'),
    isForeground: createPhoneFlag(phone, 'isForeground'),
  };
  return { phone, onMessage, close: openLiveSocket(device, 'secret', onMessage) };
}

/** Returns the time from a loss of the newest socket to the next connection. */
function measureReconnectDelayMs(): number {
  const lostAtMs = Date.now();
  sockets.at(-1)?.onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - lostAtMs;
}

test('sends the token as the first message and not in the address', () => {
  open();
  sockets[0]?.onopen?.();
  expect(sockets[0]?.url).toBe('wss://sanpoint.example/live');
  expect(sockets[0]?.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('passes messages on', () => {
  const { onMessage } = open();
  sockets[0]?.receive('ready');
  expect(onMessage.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test('waits longer after each failure, up to a limit', () => {
  open();
  expect(Array.from({ length: 7 }, measureReconnectDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 32_000, 32_000,
  ]);
});

test('a message resets the backoff', () => {
  open();
  const firstDelayMs = measureReconnectDelayMs();
  sockets.at(-1)?.receive('ready');
  expect(measureReconnectDelayMs()).toBe(firstDelayMs);
});

test('keeps a socket that receives heartbeats', () => {
  open();
  for (let count = 0; count < 4; count += 1) {
    sockets[0]?.receive('heartbeat');
    jest.advanceTimersByTime(30_000);
  }
  expect(sockets).toHaveLength(1);
});

test('replaces a socket that falls silent', () => {
  open();
  sockets[0]?.receive('ready');
  jest.advanceTimersByTime(50_000);
  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test.each(['isOnline', 'isForeground'] as const)('connects only once %s is true', flag => {
  const { phone } = open({ [flag]: false });
  expect(sockets).toHaveLength(0);
  phone.setState({ [flag]: true });
  expect(sockets).toHaveLength(1);
});

test.each([
  { suspendedMs: 5000, socketCount: 1 },
  { suspendedMs: 600_000, socketCount: 2 },
])(
  'has made $socketCount sockets after a suspension of $suspendedMs ms',
  ({ suspendedMs, socketCount }) => {
    const { phone } = open();
    sockets[0]?.receive('ready');
    phone.setState({ isForeground: false });
    jest.setSystemTime(Date.now() + suspendedMs);
    phone.setState({ isForeground: true });
    expect(sockets).toHaveLength(socketCount);
  },
);

test('does not reconnect after it was closed', () => {
  const { phone, close } = open();
  close();
  phone.setState({ isForeground: false });
  phone.setState({ isForeground: true });
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
