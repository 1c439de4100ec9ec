import { secureStorage } from './secureStorage';

const mockGetItem = jest.fn();
// Only the native object is replaced, so the library's own error mapping runs.
jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () =>
    class {
      getItem = mockGetItem;
    },
}));

test('returns a stored value', async () => {
  mockGetItem.mockResolvedValue({ value: 'token' });
  expect(await secureStorage.getItem('credentials')).toBe('token');
});

test('returns null for an absent key', async () => {
  mockGetItem.mockResolvedValue(null);
  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('returns null for an item that was restored from another iPhone', async () => {
  mockGetItem.mockRejectedValue(new Error('[E_INTEGRITY_VIOLATION] Tampering detected'));
  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('rejects while the keychain is locked', async () => {
  mockGetItem.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(secureStorage.getItem('credentials')).rejects.toThrow('not allowed');
});
