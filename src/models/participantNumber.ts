/** Groups the eight digits as 1234-5674. */
export function formatParticipantNumber(digits: string): string {
  return `${digits.slice(0, 4)}-${digits.slice(4)}`;
}
