import { useState } from 'react';

import { addDays, getDayStartMs, msPerDay } from '../../../src/models/dates';
import { reopenApp, type SectionProps } from './controls';

export function DateSection({ phone, services }: SectionProps) {
  const { clock, device, session } = services;
  const [date, setDate] = useState(clock.getToday());

  /** Moves the server and the phone to noon of nextDate, and awards the step points that are then due. */
  async function moveTo(nextDate: string) {
    setDate(nextDate);
    const timeMs = getDayStartMs(nextDate, clock.getUtcOffsetMinutes()) + msPerDay / 2;
    await fetch(`${device.serverUrl}/dev/clock`, {
      method: 'PUT',
      body: JSON.stringify({ time: new Date(timeMs) }),
    });
    await fetch(`${device.serverUrl}/dev/jobs/award-step-points`, { method: 'POST' });
    phone.setState({ clockOffsetMs: timeMs - Date.now() });
    await session.getAccount()?.queryClient.invalidateQueries();
    reopenApp(phone);
  }

  return (
    <fieldset>
      <legend>Date</legend>
      <label>
        Server and phone
        <input
          type="date"
          value={date}
          onChange={event => event.target.value && moveTo(event.target.value)}
        />
      </label>
      <button onClick={() => moveTo(addDays(date, 1))}>Next day</button>
    </fieldset>
  );
}
