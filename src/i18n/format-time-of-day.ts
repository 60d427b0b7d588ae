const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** `09:30` */
export function formatTimeOfDay(minuteOfDay: number): string {
  return `${padToTwoDigits(Math.floor(minuteOfDay / 60))}:${padToTwoDigits(minuteOfDay % 60)}`;
}
