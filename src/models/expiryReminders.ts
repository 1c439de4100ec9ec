import type { Schemas } from '../api/types';
import { addDays, getDayStartMs } from './dates';

export const reminderDayCounts = [30, 7];
const tenOClockMs = 10 * 3_600_000;

interface ReminderInput {
  summary: Pick<Schemas['PointsSummary'], 'balance' | 'expiresOn'>;
  rewardOptions: Pick<Schemas['RewardOption'], 'pointsPerUnit'>[];
  nowMs: number;
  utcOffsetMinutes: number;
}

/** Lists the reminders still to come, at 10:00 program time. Only a resident who can afford a reward has any. */
export function planExpiryReminders({
  summary,
  rewardOptions,
  nowMs,
  utcOffsetMinutes,
}: ReminderInput) {
  if (!rewardOptions.some(option => option.pointsPerUnit <= summary.balance)) {
    return [];
  }
  return reminderDayCounts
    .map(daysLeft => {
      const dayStartMs = getDayStartMs(addDays(summary.expiresOn, -daysLeft), utcOffsetMinutes);
      return { daysLeft, delayMs: dayStartMs + tenOClockMs - nowMs };
    })
    .filter(reminder => reminder.delayMs > 0);
}
