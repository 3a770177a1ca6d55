import type { ContractType } from '../../hiring/offers/offer';
import type { Day } from '../../time';
import { rateOn, type DatedRate } from './rates';

const MAYOTTE = '976';

export const WAGE_ZONES = ['france', 'mayotte'] as const;
export type MinimumWages = Record<(typeof WAGE_ZONES)[number], readonly DatedRate[]>;

/** The Smic an hour, from service-public's sheet F2300 and URSSAF's `modele-social`. */
export const BUNDLED_MINIMUM_WAGES: MinimumWages = {
  france: [
    { from: '2023-01-01', hourlyRateCents: 1127 },
    { from: '2023-05-01', hourlyRateCents: 1152 },
    { from: '2024-01-01', hourlyRateCents: 1165 },
    { from: '2024-11-01', hourlyRateCents: 1188 },
    { from: '2026-01-01', hourlyRateCents: 1202 },
    { from: '2026-06-01', hourlyRateCents: 1231 },
    { from: '2026-12-01', hourlyRateCents: 1251 },
  ],
  mayotte: [
    { from: '2023-01-01', hourlyRateCents: 851 },
    { from: '2023-05-01', hourlyRateCents: 870 },
    { from: '2024-01-01', hourlyRateCents: 880 },
    { from: '2024-11-01', hourlyRateCents: 898 },
    { from: '2026-01-01', hourlyRateCents: 933 },
    { from: '2026-06-01', hourlyRateCents: 956 },
    { from: '2026-12-01', hourlyRateCents: 971 },
  ],
};

/** Their minimum depends on age and year of training, which Jalon does not know. */
const WORK_STUDY: readonly ContractType[] = ['ALTERNANCE', 'APPRENTISSAGE'];

/** The least that an hour of this work may be paid that day. Zero where it is not known. */
export function minimumWageOn(
  wages: MinimumWages,
  day: Day,
  { contractType, department }: { contractType: ContractType; department?: string | null },
): number {
  if (WORK_STUDY.includes(contractType)) return 0;
  return rateOn(department === MAYOTTE ? wages.mayotte : wages.france, day) ?? 0;
}
