import { capitalised, type Format } from '@shared/format';
import type { ApplicationDecision } from '@shared/hiring/applications/application';
import type { Interview } from '@shared/hiring/applications/interview';
import type { Wording } from '@shared/identity/notifications/notification';
import type { Language, Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';
import type { ApplicationRow } from './tables';

const TITLES: Record<ApplicationDecision, Translated> = {
  viewed: { fr: 'Votre candidature a été consultée', en: 'Your application has been viewed' },
  interview: { fr: 'L’agence vous propose un entretien', en: 'You are invited to an interview' },
  rejected: {
    fr: 'Votre candidature n’a pas été retenue',
    en: 'Your application was not selected',
  },
  hired: { fr: 'Votre candidature est retenue', en: 'You have got the job' },
};

export function decisionNotice(
  { id, offerSnapshot }: ApplicationRow,
  status: ApplicationDecision,
): Notice {
  const body = `${offerSnapshot.title} · ${offerSnapshot.city}`;
  const { fr, en } = TITLES[status];
  return {
    topic: 'applications',
    link: linkTo('Application', { id }),
    wording: () => ({ fr: { title: fr, body }, en: { title: en, body } }),
  };
}

const INTERVIEW_WORDS = {
  fr: {
    moved: 'Votre entretien a changé',
    toArrange: 'Entretien à fixer avec l’agence.',
    address: 'Adresse\u00a0:',
    contact: 'Demandez',
    bring: 'À apporter\u00a0:',
    confirm: 'Dans Jalon, confirmez votre venue ou demandez un autre horaire.',
    phone: 'Téléphone de l’agence\u00a0:',
  },
  en: {
    moved: 'Your interview has changed',
    toArrange: 'Its time is still to be arranged with the agency.',
    address: 'Address:',
    contact: 'Ask for',
    bring: 'Bring:',
    confirm: 'In Jalon, confirm that you will come, or ask for another time.',
    phone: 'The agency’s phone:',
  },
};

/** It holds all that is needed to get there, for someone who reads only their mail. */
export function interviewNotice(
  application: ApplicationRow,
  earlier: Interview | null,
  agencyPhone: string | undefined,
): Notice {
  const { interview } = application;
  const invitation = decisionNotice(application, 'interview');

  function wordIn(language: Language, format: Format): Wording {
    const words = INTERVIEW_WORDS[language];
    const { title, body } = invitation.wording(format)[language];
    const details = interview
      ? [
          `${capitalised(format.weekdayDate(interview.at))}, ${format.time(interview.at)}`,
          `${words.address} ${interview.address}`,
          `${words.contact} ${interview.contact}`,
          interview.bring && `${words.bring} ${interview.bring}`,
          interview.answer === 'pending' && words.confirm,
        ]
      : [words.toArrange];
    const lines = [body, ...details, agencyPhone && `${words.phone} ${agencyPhone}`];
    return { title: earlier ? words.moved : title, body: lines.filter(Boolean).join('\n') };
  }
  return {
    ...invitation,
    wording: (format) => ({ fr: wordIn('fr', format), en: wordIn('en', format) }),
  };
}
