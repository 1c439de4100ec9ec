const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** M:SS, or H:MM:SS from one hour. */
export function formatDuration(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padTwoDigits(durationS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatKilometers(distanceM: number): string {
  return (distanceM / 1000).toFixed(2);
}
