export const DAY_MINUTES = 24 * 60;

/** Reads a time or a duration as a numeric keypad allows ("8", "830", "0830", "8.30", "8 h 30"), in minutes. */
export function parseClock(typed: string): number | null {
  const [, hours, minutes = 0] = /^(\d{1,2}?)[\sh:.,]*([0-5]\d)?$/i.exec(typed.trim()) ?? [];
  const total = Number(hours) * 60 + Number(minutes);
  return total <= DAY_MINUTES ? total : null;
}

/** `HH:mm`. */
export function clockText(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
