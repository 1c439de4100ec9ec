import { useStore } from 'zustand';

import type { PermissionName } from '../../../src/lib/permissions';
import { allPermissionsGranted, type PhoneState } from '../../standIns/phone';
import { PhoneToggle, reopenApp, type SectionProps } from './controls';

const permissionNames = Object.keys(allPermissionsGranted) as PermissionName[];
const statuses = ['undetermined', 'granted', 'denied', 'unavailable'];

export function PermissionSection({ phone }: SectionProps) {
  const { permissions, promptAnswer } = useStore(phone);

  function setStatus(name: PermissionName, status: string) {
    phone.setState({ permissions: { ...permissions, [name]: status } });
    reopenApp(phone);
  }

  return (
    <fieldset>
      <legend>Permissions</legend>
      <label>
        Answer to the next prompt
        <select
          value={promptAnswer}
          onChange={event =>
            phone.setState({ promptAnswer: event.target.value as PhoneState['promptAnswer'] })
          }
        >
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      {permissionNames.map(name => (
        <label key={name}>
          {name}
          <select
            value={permissions[name] ?? 'undetermined'}
            onChange={event => setStatus(name, event.target.value)}
          >
            {statuses.map(status => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
      <PhoneToggle phone={phone} name="isLocationPrecise" label="Precise location" />
    </fieldset>
  );
}
