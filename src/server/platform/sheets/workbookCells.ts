import { SSF, type CellObject } from '@e965/xlsx';
import { MINUTE_MS, shiftInstant } from '@shared/time';

const MINUTES_A_DAY = 24 * 60;
/** 31 December 9999, as a spreadsheet counts it. */
const LAST_DAY = 2_958_465;
/** What a spreadsheet keeps of a number. Further digits are the noise of binary sums. */
const SIGNIFICANT_DIGITS = 15;

/** Spells a cell as a clean CSV file would, so that one set of readers serves both. */
export function cellText(cell: CellObject | undefined, date1904: boolean): string {
  // A formula has no value until a spreadsheet has opened and saved the file.
  if (cell?.t === 'e' || (cell?.f && cell.t === 'z')) return '#VALUE!';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '').replace(/\r\n?/g, '\n');

  const format = String(cell.z ?? '');
  // Neither quoted text, a colour nor a locale says what kind of value it is.
  const codes = format.replace(/"[^"]*"|\\.|\[(?![hms]+\])[^\]]*\]|am\/pm/gi, '');
  if (!SSF.is_date(format) || Math.abs(cell.v) > LAST_DAY) return numberText(cell.v, codes);
  const minutes = Math.round(cell.v * MINUTES_A_DAY);
  return /[dy]|mmm/i.test(codes) ? dateText(minutes, date1904) : durationText(minutes);
}

function numberText(exact: number, codes: string): string {
  const percent = codes.includes('%');
  const value = Number((percent ? exact * 100 : exact).toPrecision(SIGNIFICANT_DIGITS));
  if (percent) return `${value}%`;
  const decimals = String(value).split('.')[1]?.length ?? 0;
  // As text, "1.234" could be a thousand and more.
  if (decimals > 2) return value.toExponential();
  if (codes.includes('.00')) return value.toFixed(2);
  // A reference or a postcode keeps the leading zeros that the sheet shows.
  return /^0+$/.test(codes) && value >= 0
    ? String(value).padStart(codes.length, '0')
    : String(value);
}

function dateText(minutes: number, date1904: boolean): string {
  const moment = shiftInstant(date1904 ? '1904-01-01' : '1899-12-30', minutes * MINUTE_MS);
  return moment.slice(0, 16).replace('T', ' ').replace(' 00:00', '');
}

function durationText(minutes: number): string {
  if (minutes < 0) return `-${durationText(-minutes)}`;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
