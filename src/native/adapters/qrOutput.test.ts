import { renderHook } from '@testing-library/react-native';
import { useObjectOutput, type ScannedObject } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';

import { useQrOutput as useAndroidQrOutput } from './qrOutput.android';
import { useQrOutput as useIosQrOutput } from './qrOutput.ios';

jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const objectOutputHook = jest.mocked(useObjectOutput);
const barcodeOutputHook = jest.mocked(useBarcodeScannerOutput);
const handlers = { onScan: jest.fn(), onError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('iOS reports every decoded code of a frame', () => {
  renderHook(() => useIosQrOutput(handlers));
  const objects: object[] = [
    { value: 'first' },
    { value: undefined },
    { faceID: 1 },
    { value: 'second' },
  ];
  objectOutputHook.mock.lastCall?.[0].onObjectsScanned?.(objects as ScannedObject[]);
  expect(handlers.onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('Android reports every decoded code of a frame', () => {
  renderHook(() => useAndroidQrOutput(handlers));
  const barcodes = [{ rawValue: 'first' }, { rawValue: undefined }, { rawValue: 'second' }];
  barcodeOutputHook.mock.lastCall?.[0].onBarcodeScanned(barcodes as Barcode[]);
  expect(handlers.onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('Android reports a scanner failure', () => {
  renderHook(() => useAndroidQrOutput(handlers));
  barcodeOutputHook.mock.lastCall?.[0].onError(new Error('ML Kit failed'));
  expect(handlers.onError).toHaveBeenCalledTimes(1);
});
