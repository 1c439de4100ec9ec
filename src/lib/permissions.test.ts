import { createStandInDevice } from '../../dev/standIns/device';
import { createPhone } from '../../dev/standIns/phone';
import { createObjectStorage } from '../../dev/standIns/storage';
import { createPermissionService } from './permissions';

function setUp() {
  const phone = createPhone({ permissions: {} });
  const device = createStandInDevice(phone, createObjectStorage({}), 'https://sanpoint.example');
  return { phone, device, permissions: createPermissionService(device) };
}

test('a prompt that leaves the permission undetermined, as on Android, is a denial', async () => {
  const { device, permissions } = setUp();
  jest.spyOn(device.permissions, 'request').mockResolvedValue();
  expect(await permissions.request('location')).toBe('denied');
});

test('a grant that the system has reset can be requested again', async () => {
  const { phone, permissions } = setUp();
  await permissions.request('location');
  phone.setState({ permissions: {} });
  await permissions.refresh();
  expect(permissions.store.getState().location).toBe('undetermined');
});
