import { z } from 'zod';
import { expecting } from '../../api/causes';
import {
  centsField,
  dayField,
  instantField,
  latField,
  line,
  lngField,
  text,
} from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import {
  CONTRACT_TYPES,
  SALARY_PERIODS,
  SECTORS,
  WORKING_TIMES,
  type SalaryPeriod,
} from '../offers/offer';
import { offerRefusals } from '../offers/refusals';

export const ROME_CODE = /^[A-N]\d{4}$/;

/** An offer as the agency sends it, by the API or in a file. */
export const postingSchema = z.object({
  title: line(200),
  description: text(20_000).min(1),
  contractType: z.enum(CONTRACT_TYPES),
  city: line(100),
  postcode: text(5)
    .regex(/^(\d{5})?$/, expecting('postcode'))
    .nullish(),
  publishedAt: instantField,
  company: text(200).nullish(),
  workingTime: z.enum(WORKING_TIMES).nullish(),
  hours: text(200).nullish(),
  sector: z.enum(SECTORS).nullish(),
  /** Gives the offer its trade, which is otherwise read from its title. */
  romeCode: text(5).regex(ROME_CODE, expecting('romeCode')).nullish(),
  beginnersWelcome: z.boolean().nullish(),
  /** A driving licence of any kind. */
  licenceRequired: z.boolean().nullish(),
  /** INSEE's code, which settles the place whatever `city` says. */
  cityCode: text(5).nullish(),
  lat: latField.nullish(),
  lng: lngField.nullish(),
  salaryMinCents: centsField.nullish(),
  salaryMaxCents: centsField.nullish(),
  /** May be left out where only one period fits the pay. */
  salaryPeriod: z.enum(SALARY_PERIODS).nullish(),
  startDate: dayField.nullish(),
  expiresAt: instantField.nullish(),
});
export type Posting = z.infer<typeof postingSchema>;

export type PostedPay = Pick<Posting, 'salaryMinCents' | 'salaryMaxCents' | 'salaryPeriod'>;

/** In cents, from a young apprentice or a few hours a week to a locum doctor. */
const POSSIBLE_PAY: Record<SalaryPeriod, [number, number]> = {
  hour: [3_00, 200_00],
  month: [100_00, 30_000_00],
  year: [5_000_00, 400_000_00],
};

function amountsOf({ salaryMinCents, salaryMaxCents }: PostedPay): number[] {
  return [salaryMinCents, salaryMaxCents].filter((cents) => cents != null);
}

/** The one period that fits the pay, if there is pay and only one fits. */
export function periodOf(pay: PostedPay): SalaryPeriod | null {
  const amounts = amountsOf(pay);
  const [period = null, other] = (pay.salaryPeriod ? [pay.salaryPeriod] : SALARY_PERIODS).filter(
    (candidate) => {
      const [least, most] = POSSIBLE_PAY[candidate];
      return amounts.every((cents) => cents >= least && cents <= most);
    },
  );
  return amounts.length === 0 || other ? null : period;
}

export function checkPay(pay: PostedPay): Refusal | null {
  const [least, most] = amountsOf(pay);
  if (least === undefined) return null;
  if (most !== undefined && most < least) return offerRefusals.pay_reversed();
  if (periodOf(pay)) return null;
  return pay.salaryPeriod ? offerRefusals.pay_impossible() : offerRefusals.pay_period_unclear();
}
