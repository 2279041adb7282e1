const padTwoDigits = (value: number): string => String(value).padStart(2, "0");

/** `0:30`, `16:00` or `1:04:00`. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${prefix}:${padTwoDigits(totalSeconds % 60)}`;
}
