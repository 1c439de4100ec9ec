import { addDays, getDayStartMs } from './dates';

export const reminderDayCounts = [30, 7];
const tenOClockMs = 10 * 3_600_000;

/** Lists the reminders that are still to come, each at 10:00 program time. */
export function planExpiryReminders(expiresOn: string, nowMs: number, utcOffsetMinutes: number) {
  return reminderDayCounts
    .map(daysLeft => {
      const dayStartMs = getDayStartMs(addDays(expiresOn, -daysLeft), utcOffsetMinutes);
      return { daysLeft, delayMs: dayStartMs + tenOClockMs - nowMs };
    })
    .filter(reminder => reminder.delayMs > 0);
}
