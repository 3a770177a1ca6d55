import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { Language } from './language';
import { DEFAULT_TIME_ZONE, type Day, type DayRange, type Instant } from './time';

const NBSP = '\u00a0';
const MINUS = '\u2212';

// `do` gives "1er févr." and "2 févr." in French.
const CONVENTIONS = {
  fr: { tag: 'fr-FR', locale: fr, date: 'do', time: `H${NBSP}'h'${NBSP}mm` },
  en: { tag: 'en-GB', locale: enGB, date: 'd', time: 'HH:mm' },
} as const;

/** How figures and dates read, on a screen, in a mail or in a PDF. */
export interface Format {
  language: Language;
  timeZone: string;
  number(value: number, maxDecimals?: number): string;
  /** "629,20 €", and "300 €" when there are no cents. */
  money(cents: number): string;
  /** Always with cents, for figures in a column: "455,00 €". */
  exactMoney(cents: number): string;
  /** "9 h 30", "8 h", "45 min". */
  duration(minutes: number): string;
  distance(km: number): string;
  /** "3 mai 2031". */
  date(value: Day | Instant): string;
  /** "4 janvier". */
  dayAndMonth(value: Day | Instant): string;
  /** "4 janv." */
  shortDate(value: Day | Instant): string;
  /** "lundi 4 janvier". */
  weekdayDate(value: Day | Instant): string;
  /** "1er – 5 mai 2031", "28 avr. – 5 mai 2031". */
  range(days: DayRange): string;
  /** "janvier 2027", from `YYYY-MM`. */
  month(period: string): string;
  /** "6 h 00". */
  time(instant: Instant): string;
  /** "13 h", "6 h 30", from `HH:mm`. */
  clock(time: string): string;
  /** Any other date-fns pattern. */
  pattern(value: Day | Instant, pattern: string): string;
}

// Building an Intl formatter costs far more than using one, on a cheap phone above all.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatFor(language: Language, timeZone: string = DEFAULT_TIME_ZONE): Format {
  const { tag, locale, date, time } = CONVENTIONS[language];

  function figure(value: number, options: Intl.NumberFormatOptions): string {
    const key = tag + JSON.stringify(options);
    const formatter = numberFormats.get(key) ?? new Intl.NumberFormat(tag, options);
    numberFormats.set(key, formatter);
    return formatter.format(value).replace('-', MINUS);
  }

  function euros(cents: number, minimumFractionDigits: number): string {
    return figure(cents / 100, { style: 'currency', currency: 'EUR', minimumFractionDigits });
  }

  function pattern(value: Day | Instant, wanted: string): string {
    // A day parses as midnight UTC, and must be read back in UTC to stay the same day.
    const zone = value.includes('T') ? timeZone : 'UTC';
    return format(new Date(value), wanted, { locale, in: tz(zone) });
  }

  function range({ from, to }: DayRange): string {
    const end = pattern(to, `${date} MMM y`);
    const share = (part: string): boolean => pattern(from, part) === pattern(to, part);
    if (share('y M d')) return end;
    const start = pattern(from, share('y') ? `${date} MMM` : `${date} MMM y`);
    // With no month in its pattern, `do` would give "4ème".
    return `${share('y M') ? start.split(' ')[0] : start}${NBSP}– ${end}`;
  }

  return {
    language,
    timeZone,
    pattern,
    duration,
    range,
    number: (value, maximumFractionDigits = 0) => figure(value, { maximumFractionDigits }),
    money: (cents) => euros(cents, cents % 100 === 0 ? 0 : 2),
    exactMoney: (cents) => euros(cents, 2),
    distance: (km) => `${figure(km, { maximumFractionDigits: km < 10 ? 1 : 0 })}${NBSP}km`,
    date: (value) => pattern(value, `${date} MMMM y`),
    dayAndMonth: (value) => pattern(value, `${date} MMMM`),
    shortDate: (value) => pattern(value, `${date} MMM`),
    weekdayDate: (value) => pattern(value, `EEEE ${date} MMMM`),
    month: (period) => pattern(`${period}-01`, 'LLLL y'),
    time: (instant) => pattern(instant, time),
    clock: language === 'fr' ? frenchClock : (shown) => shown,
  };
}

function duration(minutes: number): string {
  if (minutes < 0) return MINUS + duration(-minutes);
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (rest === 0) return `${hours}${NBSP}h`;
  if (hours === 0) return `${rest}${NBSP}min`;
  return `${hours}${NBSP}h${NBSP}${String(rest).padStart(2, '0')}`;
}

function frenchClock(time: string): string {
  const [hours, minutes] = time.split(':');
  return `${Number(hours)}${NBSP}h${minutes === '00' ? '' : NBSP + minutes}`;
}

/** For a French day or month that starts a line. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
