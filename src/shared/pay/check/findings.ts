import type { Format } from '../../format';
import type { Translated } from '../../language';
import { PAY_LINES, type PayLine } from '../salaries/payLines';
import type { Note, SalaryCheck } from './figures';

export const ANSWERS = ['missing', 'toCheck', 'unchecked'] as const;

/** One thing that a check found: what, how much and why, in a sentence that suits worker and clerk. */
export interface Finding {
  answer: (typeof ANSWERS)[number];
  cents: number;
  text: string;
}

type Figures = Record<'amount' | 'due' | 'paid', string>;

const MISSING: Record<PayLine, (figures: Figures) => Translated> = {
  grossCents: ({ amount, due, paid }) => ({
    fr: `Il manque ${amount} sur les heures\u00a0: le taux et les majorations donnent ${due}, la paie ${paid}`,
    en: `${amount} is missing on the hours: the rate and overtime give ${due}, the salary ${paid}`,
  }),
  premiumsCents: ({ amount, due, paid }) => ({
    fr: `Il manque ${amount} de primes\u00a0: le contrat et les relevés donnent ${due}, la paie ${paid}`,
    en: `${amount} of premiums is missing: the contract and statements give ${due}, the salary ${paid}`,
  }),
  ifmCents: ({ amount, due }) => ({
    fr: `Il manque ${amount} de prime de fin de mission (IFM)\u00a0: le brut de la mission donne droit à ${due}`,
    en: `${amount} of end-of-assignment allowance (IFM) is missing: the assignment’s gross earns ${due}`,
  }),
  iccpCents: ({ amount, due }) => ({
    fr: `Il manque ${amount} de congés payés (ICCP)\u00a0: le brut de la mission donne droit à ${due}`,
    en: `${amount} of paid-leave allowance (ICCP) is missing: the assignment’s gross earns ${due}`,
  }),
  expensesCents: ({ amount, due, paid }) => ({
    fr: `Il manque ${amount} de repas et trajets\u00a0: le contrat et les relevés donnent ${due}, la paie ${paid}`,
    en: `${amount} of meals and travel is missing: the contract and statements give ${due}, the salary ${paid}`,
  }),
};

const NOTES: Record<Note['code'], (amount: string, days: string) => Translated> = {
  holiday_unpaid: (amount, days) => ({
    fr: `Jour férié absent des relevés (${days})\u00a0: ${amount} sont dus si le client le paie à son personnel.`,
    en: `Public holiday left off the statements (${days}): ${amount} is due if the client pays its own staff for it.`,
  }),
  holiday_worked: (amount) => ({
    fr: `Si le jour férié a bien été travaillé, ${amount} de plus sont dus\u00a0: il compte pour les heures supplémentaires, les primes et les repas, et le 1er mai est payé double.`,
    en: `If the public holiday was really worked, ${amount} more is due: it counts towards overtime, premiums and meals, and 1 May is paid twice.`,
  }),
  overtime_across: (amount) => ({
    fr: `Deux missions de la même semaine font ensemble des heures supplémentaires\u00a0: ${amount} de plus sont sans doute dus.`,
    en: `Two assignments in one week add up to overtime: ${amount} more is probably due.`,
  }),
  below_minimum_wage: (amount) => ({
    fr: `Le taux horaire est sous le Smic\u00a0: ${amount} de plus sont dus, sauf avant 18 ans ou si une prime comble l’écart.`,
    en: `The hourly rate is below the minimum wage: ${amount} more is due, except under 18 or if a premium fills the gap.`,
  }),
  below_guarantee: (amount) => ({
    fr: `Le CDI intérimaire garantit un mois complet au Smic\u00a0: ${amount} de plus sont dus, sauf absence ou mois incomplet.`,
    en: `A permanent temporary contract guarantees a full month at the minimum wage: ${amount} more is due, absences and part months aside.`,
  }),
  ended_early: (amount, days) => ({
    fr: `La mission a été arrêtée avant son terme (${days})\u00a0: sans autre mission proposée sous 3 jours, environ ${amount} restent dus.`,
    en: `The assignment was ended early (${days}): unless another was offered within 3 working days, about ${amount} is still due.`,
  }),
  allowance_waiting: (amount) => ({
    fr: `${amount} de fin de mission ne sont pas encore versés\u00a0: ils attendent un choix (versement ou épargne) ou dépendent de la fin de ce poste.`,
    en: `${amount} of allowances is not paid yet: it waits for a choice (payout or savings) or depends on how this job ends.`,
  }),
  premiums_unchecked: (amount) => ({
    fr: `${amount} de primes ou de frais ne sont pas vérifiés\u00a0: ils ne figurent ni sur la mission ni sur les relevés.`,
    en: `${amount} of premiums or expenses was not checked: neither the assignment nor the statements list it.`,
  }),
};

export function findingsOf(check: SalaryCheck, format: Format): Finding[] {
  const { language, exactMoney, duration } = format;
  const { missing, notes, uncheckedMinutes, uncheckedCents } = check;
  const findings: Finding[] = PAY_LINES.filter((line) => missing[line] > 0).map((line) => ({
    answer: 'missing',
    cents: missing[line],
    text: missingText(check, line, format),
  }));
  for (const { code, cents, dates } of notes) {
    const text = NOTES[code](exactMoney(cents), dates.map(format.dayAndMonth).join(', '))[language];
    findings.push({ answer: code === 'premiums_unchecked' ? 'unchecked' : 'toCheck', cents, text });
  }
  if (uncheckedMinutes > 0) {
    const paid = `${duration(uncheckedMinutes)} (${exactMoney(uncheckedCents)})`;
    const text = {
      fr: `${paid} sont payées sans figurer sur un relevé\u00a0: elles ne sont pas vérifiées.`,
      en: `${paid} were paid and are on no statement, so they were not checked.`,
    }[language];
    findings.push({ answer: 'unchecked', cents: uncheckedCents, text });
  }
  return findings;
}

/** What later salaries made up is named, or the figures would not add up. */
function missingText(check: SalaryCheck, line: PayLine, format: Format): string {
  const { language, exactMoney } = format;
  const { expected, paid, missing, uncheckedCents } = check;
  const isHours = line === 'grossCents';
  const paidCents = paid[line] - (isHours ? uncheckedCents : 0);
  const amount = exactMoney(missing[line]);
  const cause =
    isHours && missing.minutes > 0
      ? missingHours(check, amount, format)
      : MISSING[line]({ amount, due: exactMoney(expected[line]), paid: exactMoney(paidCents) });

  const madeUpCents = expected[line] - paidCents - missing[line];
  if (madeUpCents <= 0) return `${cause[language]}.`;
  const madeUp = exactMoney(madeUpCents);
  return {
    fr: `${cause.fr} (${madeUp} ont été rattrapés depuis).`,
    en: `${cause.en} (${madeUp} has been made up since).`,
  }[language];
}

function missingHours(
  { expected, paid, missing }: SalaryCheck,
  amount: string,
  { duration }: Format,
): Translated {
  const [hours, stated, counted] = [missing, expected, paid].map(({ minutes }) =>
    duration(minutes),
  );
  return {
    fr: `Les relevés comptent ${stated}, la paie ${counted}\u00a0: il manque ${hours} et ${amount}`,
    en: `The statements show ${stated} and ${counted} were paid: ${hours} and ${amount} are missing`,
  };
}
