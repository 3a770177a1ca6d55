import { alertRoutes } from '@shared/hiring/alerts/routes';
import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { canMove, type Application } from '@shared/hiring/applications/application';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import type { Offer } from '@shared/hiring/offers/offer';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { openApplicationRoutes } from '@shared/hiring/openApplications/routes';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { agencyDay, DEFAULT_TIME_ZONE, instantAt, shiftDay, type Day } from '@shared/time';
import { generateOffers, SHOWCASE } from '../../offers/generate';
import { DECISIONS, type DecisionOn } from '../decisions';
import { setInterview } from './contacts';
import { sendDocument } from './documents';
import type { Person, Story } from './story';

export const CAMILLE = {
  firstName: 'Camille',
  lastName: 'Durand',
  phone: '06 39 98 41 27',
  city: 'Villeurbanne',
  lat: 45.771,
  lng: 4.89,
};

const CV = {
  headline: 'Soudeuse TIG et MIG',
  jobs: [
    {
      title: 'Soudeuse TIG',
      employer: 'Chaudronnerie Vallet, Vénissieux',
      dates: '4 ans',
      tasks: 'Cuves et tuyauteries en inox, lecture de plans, contrôle des cordons.',
    },
    {
      title: 'Apprentie métallière',
      employer: 'Serrurerie Besson, Bron',
      dates: '2 ans',
      tasks: 'Débit, pliage et assemblage de garde-corps et d’escaliers.',
    },
  ],
  certificates: 'Qualification de soudage TIG 141\nPermis B',
  education: 'CAP Réalisations industrielles en chaudronnerie ou soudage',
  skills: 'Inox, acier et aluminium\nLecture de plans isométriques',
};

/** Published after her alert was made, so that she is told of it. */
const LATE_OFFER = {
  title: 'Soudeur TIG inox (H/F)',
  description: 'Vous assemblez des cuves en inox pour l’agroalimentaire, en atelier.',
  contractType: 'INTERIM',
  city: 'Saint-Fons',
  hours: 'En journée, 7 h 30 – 15 h 30',
  salaryMinCents: 1450,
  salaryPeriod: 'hour',
} as const;

/** What the agency decided on each application, oldest first, one decision every two days. */
const OUTCOMES: DecisionOn<'application'>[][] = [
  ['View', 'Reject'],
  ['View', 'Invite'],
  ['View'],
  [],
];

/** A welder who has been looking for work for three weeks. */
export function candidateStory(story: Story, camille: Person): void {
  const { today, on } = story;
  const ago = (days: number): Day => shiftDay(today, -days);

  on(ago(20), '18:30', async () => {
    if ((await camille.call(cvRoutes.list)).items.length > 0) return;
    const draft = await camille.call(cvBuilderRoutes.draft);
    await camille.call(cvBuilderRoutes.build, { body: { ...draft, ...CV } });
  });

  on(ago(20), '18:45', async () => {
    if ((await camille.call(alertRoutes.list)).items.length > 0) return;
    const criteria = { keywords: 'soudeur', city: SHOWCASE.cityCode };
    await camille.call(alertRoutes.create, {
      body: { name: 'Soudure autour de Lyon', frequency: 'instant', ...criteria },
    });
  });

  on(ago(1), '09:10', (publishedAt) =>
    story.agency.call(agencyOfferRoutes.put, {
      params: { id: 'LY-INOX' },
      body: { ...LATE_OFFER, publishedAt },
    }),
  );

  on(ago(5), '19:10', async () => {
    if ((await camille.call(openApplicationRoutes.list)).items.length > 0) return;
    const [cv] = (await camille.call(cvRoutes.list)).items;
    await camille.call(openApplicationRoutes.create, {
      body: {
        wishes: {
          trades: ['Soudeur', 'Chaudronnier'],
          location: CAMILLE.city,
          transport: 'car',
          start: 'now',
        },
        cvId: cv!.id,
        consent: true,
      },
    });
  });

  sendDocument(story, camille, ago(20), { type: 'identity', expiresOn: shiftDay(today, 2100) });
  sendDocument(story, camille, ago(20), { type: 'medicalCheck', expiresOn: ago(6) });
  sendDocument(story, camille, ago(19), {
    type: 'certificate',
    label: 'Soudage TIG 141',
    expiresOn: shiftDay(today, 410),
  });
  sendDocument(story, camille, ago(3), { type: 'address', decision: 'Reject' });
  sendDocument(story, camille, ago(1), { type: 'bank' });

  const now = instantAt(DEFAULT_TIME_ZONE, today);
  const offers = [...generateOffers({ count: SHOWCASE.count, now })]
    .filter(({ contractType }) => ['INTERIM', 'CDD', 'CDI'].includes(contractType))
    .filter(({ publishedAt }) => agencyDay(publishedAt) < ago(2))
    .sort((a, b) => a.publishedAt.localeCompare(b.publishedAt));
  for (const [index, decisions] of OUTCOMES.entries()) {
    apply(story, camille, ago(13 - 4 * index), offers[index]!, decisions);
  }
  setInterview(story, camille);
  for (const params of offers.slice(-3)) {
    on(ago(2), '12:40', () => camille.call(savedOfferRoutes.save, { params }));
  }
}

function apply(
  { agency, on }: Story,
  camille: Person,
  day: Day,
  { id: offerId }: Offer,
  decisions: DecisionOn<'application'>[],
): void {
  let application: Application;
  on(day, '20:15', async () => {
    const [sent] = (await camille.call(applicationRoutes.list, { query: { offerId } })).items;
    const [cv] = (await camille.call(cvRoutes.list)).items;
    const message = 'Bonjour, je suis disponible tout de suite et véhiculée.';
    const body = { offerId, cvId: cv!.id, message, consent: true };
    application = sent ?? (await camille.call(applicationRoutes.create, { body }));
  });

  for (const [index, decision] of decisions.entries()) {
    const body = DECISIONS.application[decision];
    on(shiftDay(day, 2 * (index + 1)), '10:35', async () => {
      if (!canMove(application.status, body.status)) return;
      await agency.call(agencyApplicationRoutes.decide, { params: application, body });
    });
  }
}
