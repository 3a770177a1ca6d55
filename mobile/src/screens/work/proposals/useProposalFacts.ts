import { useTranslation } from 'react-i18next';
import { haversineKm } from '@shared/geo';
import { DAY_MS, MINUTE_MS, type Instant } from '@shared/time';
import type { MyProposal } from '@shared/work/proposals/proposal';
import { useProfile } from '../../../data/session';
import { useFormat } from '../../../hooks';

/** Until then, the time left is in whole hours. */
const COUNTDOWN_MINUTES = 180;

interface ProposalFacts {
  dates: string;
  timeLeft: string;
  /** From home, as the crow flies. Null where either place is unknown. */
  distance: string | null;
}

/** What a proposal's card and its screen both say. */
export function useProposalFacts(
  { startDate, endDate, respondBy, lat, lng }: MyProposal,
  now: Instant,
): ProposalFacts {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useProfile();
  const left = Date.parse(respondBy) - Date.parse(now);
  const minutes = Math.ceil(left / MINUTE_MS);
  const rounded = minutes > COUNTDOWN_MINUTES ? minutes - (minutes % 60) : minutes;
  return {
    dates: endDate
      ? format.range({ from: startDate, to: endDate })
      : t('proposals.from', { date: format.date(startDate) }),
    timeLeft:
      left >= 2 * DAY_MS
        ? t('proposals.daysLeft', { days: Math.floor(left / DAY_MS) })
        : t('proposals.timeLeft', { time: format.duration(rounded) }),
    distance:
      lat === null || lng === null || home?.lat == null || home.lng === null
        ? null
        : format.distance(haversineKm({ lat, lng }, { lat: home.lat, lng: home.lng })),
  };
}
