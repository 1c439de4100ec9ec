import { useState } from 'react';

import { allPermissionsGranted } from '../../standIns/phone';
import type { SectionProps } from './controls';

export function AccountSection({ phone, services, restartApp }: SectionProps) {
  const { device, preferences, session } = services;
  const [errorMessage, setErrorMessage] = useState('');

  async function signInAsDemoResident(municipality: 'A' | 'B') {
    const response = await fetch(`${device.serverUrl}/dev/sessions/${municipality}`, {
      method: 'POST',
    });
    if (!response.ok) {
      setErrorMessage('This backend has no demo residents. Register instead.');
      return;
    }
    const { token } = await response.json();
    const profileResponse = await fetch(`${device.serverUrl}/profile`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    const profile = await profileResponse.json();
    const healthSamples = [{ time: new Date(services.clock.now()).toISOString(), steps: 7420 }];
    phone.setState({ permissions: allPermissionsGranted, healthSamples });
    await preferences.update({ hasSeenPermissions: true });
    await session.signIn('transfer', async () => ({ token, profile }));
  }

  function reinstallApp() {
    session.stop();
    localStorage.clear();
    restartApp();
  }

  return (
    <fieldset>
      <legend>Account</legend>
      <button onClick={() => signInAsDemoResident('A')}>Demo resident, Aoba City</button>
      <button onClick={() => signInAsDemoResident('B')}>Demo resident, Minato Town</button>
      <button onClick={reinstallApp}>Fresh install</button>
      <output>{errorMessage}</output>
    </fieldset>
  );
}
