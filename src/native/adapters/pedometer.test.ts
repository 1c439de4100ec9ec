import NativePedometer from '../specs/NativePedometer';
import { createPedometer } from './pedometer';

jest.mock('../specs/NativePedometer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  onReading: jest.fn(() => ({ remove: jest.fn() })),
}));

beforeEach(() => jest.clearAllMocks());

test('a second listener gets the current reading at once', () => {
  const pedometer = createPedometer();
  const reading = { totalSteps: 4120, counterId: 'boot-1' };
  pedometer.subscribe(() => {});
  void jest.mocked(NativePedometer.onReading).mock.calls[0]?.[0](reading);
  const listener = jest.fn();
  pedometer.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(reading);
});

test('the sensor runs until its last listener leaves', () => {
  const pedometer = createPedometer();
  const unsubscribeFirst = pedometer.subscribe(() => {});
  const unsubscribeSecond = pedometer.subscribe(() => {});
  unsubscribeFirst();
  expect(NativePedometer.stop).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(NativePedometer.stop).toHaveBeenCalledTimes(1);
});
