import { SCHEDULES, type Offer, type Schedule } from '@shared/hiring/offers/offer';
import { agencyDay, type Day } from '@shared/time';
import type { Trade } from '../trades/trades';

// What the filters need to know of an offer. Its own fields decide, and its text where they are silent.

const LEGAL_WEEKLY_HOURS = 35;
const MAX_WEEKLY_HOURS = 48;
const WEEKS = { month: 52 / 12, year: 52 };
/** From here up, the weekly pay of a part-time offer is taken to be that of a full-time post. */
const FULL_TIME_WEEKLY_CENTS = 370_00;

/** The ROME codes of those who drive for a living. A courier (N4104) may cycle. */
const DRIVING_TRADE = /^N41(?!04)|^J1305|^K2110/;

export const WORDINGS = {
  morning: /(?<!\d ?h\w* du )\bmatin|\b[2-5] ?[x*×] ?[78]\b|\b[23]\/8\b|travail posté/i,
  afternoon: /apr[eè]s[ -]midi|\b[2-5] ?[x*×] ?[78]\b|\b[23]\/8\b|travail posté/i,
  night: /\bnuits?\b|nocturne|\b[3-5] ?[x*×] ?[78]\b|\b3\/8\b/i,
  weekend: /week[ -]?end|samedi|dimanche|\b(we|v?sd)\b|\b[45] ?[x*×] ?8\b/i,
  /** The parts of a description that give hours. A bare "matin" there may be about anything. */
  hours:
    /\b(horaires?|travail (de|du|le|les|en)|(poste|équipe)s? (de|du|en))\b[^.\n]{0,60}|\b[2-5] ?[x*×] ?8\b/gi,
  /** What an offer says that it does not ask for. */
  denial:
    /\b(pas|sans|ni|jamais|aucune?|hors|sauf|repos|fermée?)\s[^.,;\n]{0,40}|(week[ -]?end|samedi|dimanche|nuit)s? (libre|non travaillé|de repos|en repos|off)/gi,
  timeRange: /\b(\d\d?) ?[h:](?:\d\d)? ?(?:-|–|à|a|\/) ?(\d\d?) ?[h:]/gi,
  /** "8h-12h, 14h-17h" is a day with a lunch break, not two shifts. */
  officeDay:
    /\b0?[7-9] ?[h:](\d\d)?\D{1,5}1[23] ?[h:](\d\d)?\D{1,12}1[2-4] ?[h:](\d\d)?\D{1,5}1[5-9] ?[h:]/gi,
  weeklyHours:
    /^(\d\d?(?:[.,]\d\d?)?)\s?h(?:eures)?\s?(\d\d)?\s*(?:$|,|par semaine|\/ ?sem|hebdo)/i,
  beginners: /d[ée]butant\S* (\S+ ){0,2}(accept|bienvenu)|(sans|aucune|pas d['’]) ?exp[ée]rience/i,
  licence:
    /(?<!\b(a|ont|sans|pas de|pas le|aucun|besoin d[eu]) )\bpermis\b(?! (de (constr|travail|feu|séjour)|(\S+ ){0,3}(non|pas|facultatif)\b))/i,
  atOnce:
    /d[èe]s que possible|au plus (vite|tôt)|d[èe]s maintenant|\burgent\b|\basap\b|(pourvoir|démarrage|poste|embauche|disponible) (\S+ )?(imm[ée]diat|de suite|rapidement)/i,
};

function scheduleOfShift(start: number, end: number): Schedule | null {
  if (start > 24 || end > 24) return null;
  if (start < 4 || (end > 0 && end < start)) return 'night';
  if (start < 10) return end <= 14 ? 'morning' : null;
  return start >= 12 ? 'afternoon' : null;
}

function schedulesIn(text: string): Schedule[] {
  const ranges = text.replace(WORDINGS.officeDay, '').matchAll(WORDINGS.timeRange);
  const shifts = Array.from(ranges, ([, start, end]) =>
    scheduleOfShift(Number(start), Number(end)),
  );
  return SCHEDULES.filter((schedule) => shifts.includes(schedule) || WORDINGS[schedule].test(text));
}

export function schedulesOf({ title, hours, description }: Offer): Schedule[] {
  const affirmed = (text: string): string =>
    text.replace(/[\u00a0\u202f]/g, ' ').replace(WORDINGS.denial, '');
  const stated = schedulesIn(affirmed(`${title}\n${hours ?? ''}`));
  if (stated.length > 0) return stated;
  return schedulesIn(affirmed(description).match(WORDINGS.hours)?.join('\n') ?? '');
}

export function welcomesBeginners({ beginnersWelcome, title, description }: Offer): boolean {
  return beginnersWelcome ?? (/d[ée]butant/i.test(title) || WORDINGS.beginners.test(description));
}

export function needsLicence(offer: Offer, trades: Trade[]): boolean {
  if (trades.some(({ romeCodes }) => DRIVING_TRADE.test(romeCodes[0]!))) return true;
  return offer.licenceRequired ?? WORDINGS.licence.test(`${offer.title}\n${offer.description}`);
}

/** Null if the offer does not say. One that starts "dès que possible" starts when it is published. */
export function startOf({ startDate, title, description, publishedAt }: Offer): Day | null {
  if (startDate) return startDate;
  const isAtOnce = WORDINGS.atOnce.test(`${title}\n${description}`);
  return isAtOnce ? agencyDay(publishedAt) : null;
}

/** The most that the offer pays for an hour. Null if it gives no pay. */
export function hourlyCentsOf(offer: Offer): number | null {
  const cents = offer.salaryMaxCents ?? offer.salaryMinCents;
  if (cents === null || offer.salaryPeriod === null) return null;
  if (offer.salaryPeriod === 'hour') return cents;

  const weeklyCents = cents / WEEKS[offer.salaryPeriod];
  const hours = weeklyHoursIn(offer.hours ?? '') ?? LEGAL_WEEKLY_HOURS;
  const isFullTimePay = weeklyCents >= FULL_TIME_WEEKLY_CENTS;
  return Math.round(weeklyCents / (isFullTimePay ? Math.max(hours, LEGAL_WEEKLY_HOURS) : hours));
}

function weeklyHoursIn(text: string): number | null {
  const [, whole = '0', minutes = '0'] = WORDINGS.weeklyHours.exec(text) ?? [];
  const hours = Number(whole.replace(',', '.')) + Number(minutes) / 60;
  return hours >= 1 && hours <= MAX_WEEKLY_HOURS ? hours : null;
}
