import { expect, test } from 'vitest';
import { NO_CRITERIA, queryOf } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import { shiftDay } from '@shared/time';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { serverForSuite } from '../../../../test/support/suite';
import { matchOffers } from './match';

const server = await serverForSuite();
const inDays = (days) => shiftDay(server.ctx().now.slice(0, 10), days);

const OFFERS = {
  cleaner: { title: 'Agent de propreté', workingTime: 'part', hours: '6h-9h', contractType: 'CDI' },
  maid: {
    title: 'Employée de maison',
    beginnersWelcome: true,
    contractType: 'CDD',
    company: 'Intérim Transport SARL',
  },
  mason: { title: 'Maçon', description: 'Permis B exigé.', salaryMinCents: 1400 },
  accountant: {
    title: 'Comptable - Mâcon',
    city: 'Mâcon',
    company: 'Transports Martin',
    salaryMinCents: 36_400_00,
  },
  butcher: {
    title: 'Boucher',
    contractType: 'APPRENTISSAGE',
    startDate: inDays(60),
    company: 'Est Recrutement',
  },
  driver: { title: 'Chauffeur PL', description: 'Sans découché, permis C.', city: 'Lille' },
  nights: { title: 'Cariste', hours: 'De nuit', startDate: inDays(3), salaryMinCents: 1820_00 },
  days: { title: 'Cariste', contractType: 'CDI', company: 'Atout Intérim', city: 'Grenoble' },
  actor: { title: 'Acteur', description: 'Dans votre secteur.', company: 'Boucher SA' },
  boilermaker: { title: 'Chaudronnier (H/F/X)' },
};
for (const [id, offer] of Object.entries(OFFERS)) {
  await publishOffer(server, { id, description: 'Bienvenue.', ...offer });
}
const ALL = Object.keys(OFFERS);
const allBut = (...ids) => ALL.filter((id) => !ids.includes(id));
const search = (query) => server.stranger.call(searchRoutes.offers, { query });

test.each([
  ['ménage', ['cleaner', 'maid']],
  ['je cherche un emploi de femme de ménage', ['cleaner', 'maid']],
  ['faire des heures de ménage', ['cleaner', 'maid']],
  ['maçon', ['mason']],
  ['macon', ['mason']],
  ['Mâcon', ['accountant']],
  ['comptable macon', ['accountant']],
  ['maçon ou boucher', ['mason', 'butcher']],
  ['cariste nuit', ['nights']],
  ['cariste en entrepôt', ['nights', 'days']],
  ['Transports Martin', ['accountant']],
  ['atout interim', ['days']],
  ['Est Recrutement', ['butcher']],
  ['interim transport', ['maid', 'driver']],
  ['boucher', ['butcher']],
  ['CDI', ['cleaner', 'days']],
  ['cariste en intérim', ['nights']],
  ['ménage cdi cdd', ['cleaner', 'maid']],
  ['temps partiel', ['cleaner']],
  ['alternance', ['butcher']],
  ['sans permis', allBut('driver', 'mason')],
  ['débutante', ['maid']],
  ['facteur', []],
  ['lecteur', []],
  ['Chaudronnier (H/F/X)', ['boilermaker']],
  ['offres d’emploi', ALL],
  [{ trades: ['Cariste', 'Boucher'] }, ['nights', 'days', 'butcher']],
  [{ trades: ['Cariste', 'Boucher'], keywords: 'nuit' }, ['nights']],
  [{ minHourlyCents: 1200 }, ['mason', 'accountant', 'nights']],
  [{ minHourlyCents: 1401 }, ['accountant']],
  [{ schedules: ['morning', 'night'] }, ['cleaner', 'nights']],
  [{ startsSoon: true }, ['nights']],
  [{ beginners: true }, ['maid']],
  [{ noLicence: true }, allBut('driver', 'mason')],
  [{ area: '38' }, ['days']],
  [{ area: 'R84' }, allBut('driver', 'accountant')],
])('%j finds %j, in a search, on the map and in an alert', async (asked, expected) => {
  const criteria = { ...NO_CRITERIA, ...(typeof asked === 'string' ? { keywords: asked } : asked) };
  const query = queryOf(criteria);
  expect((await search(query)).items.map(({ id }) => id).sort()).toEqual(expected.toSorted());
  expect((await server.stranger.call(searchRoutes.spots, { query })).total).toBe(expected.length);
  const [matched] = await matchOffers(server.ctx(), [criteria], ALL);
  expect(matched.sort()).toEqual(expected.toSorted());
});

test('the answer says what was understood, and what was corrected', async () => {
  expect(await search({ q: 'cherche Carsite en CDI à Grenoble sans permis' })).toMatchObject({
    items: [{ id: 'days' }],
    understood: {
      trades: ['Cariste'],
      keywords: ['Grenoble'],
      contractTypes: ['CDI'],
      workingTime: null,
      beginners: false,
      noLicence: true,
      corrections: [{ typed: 'Carsite', meant: 'cariste' }],
    },
  });
  expect((await search({ q: 'facteur' })).understood).toMatchObject({
    trades: ['Facteur'],
    corrections: [],
  });
});

test('an alert whose trade has left the list finds nothing, and stops no other', async () => {
  const alerts = [['Allumeur de réverbères'], ['Boucher']].map((trades) => ({
    ...NO_CRITERIA,
    trades,
  }));
  expect(await matchOffers(server.ctx(), alerts, ALL)).toEqual([[], ['butcher']]);
});
