import { expect, test } from 'vitest';
import { NO_CRITERIA } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { serverForSuite } from '../../../../test/support/suite';
import { matchOffers } from './match';

const server = await serverForSuite();

/** Oldest first, so that a mention would come before its title if only dates counted. */
const CORPUS: [id: string, title: string, description: string][] = [
  ['welder', 'Soudeur/Soudeuse TIG (H/F) H/F', 'Assemblage de cuves en inox.'],
  ['boilermaker', 'Chaudronnier(ère)', 'Vous épaulez les soudeurs et coupez des tiges.'],
  ['carer', 'Aide-soignant(e) de nuit', 'En EHPAD, auprès de l’IDE.'],
  ['carer-short', 'AS en clinique', 'Service de chirurgie.'],
  ['nurse', 'INFIRMIÈRE F/H', 'Soins à domicile.'],
  ['lorry', 'Chauffeur PL', 'Tournées régionales, permis C.'],
  ['lorry-long', 'Conductrice poids lourds', 'Benne et plateau.'],
  ['artic', 'Chauffeur SPL', 'Découchés à prévoir.'],
  ['mover', 'Déménageur·se', 'Meubles lourds, d’un poids de 50 kg. Permis B. Salaire net.'],
  ['hr', 'Assistante RH', 'Contrats et paie.'],
  ['hr-long', 'Chargé des ressources humaines', 'Tu as des idées.'],
  ['repairs', 'Technicien SAV', 'Dépannage de ventilation.'],
  ['repairs-long', 'Conseiller service après-vente', 'Accueil en concession.'],
  ['forklift', 'Cariste CACES 1-3-5', 'Chargement des camions.'],
  ['picker', 'Préparateur de commandes', 'CACES 1 exigé. Vous rangez de façon sûre.'],
  ['mason', 'Maçon', 'Pose de plaques et de parpaings.'],
  ['teacher', 'Professeure de mathématiques', 'Classes de collège.'],
  ['cpp', 'Développeur C++', 'Logiciel embarqué, un peu de Java.'],
  ['dotnet', 'Développeuse C# / ASP.NET', 'Pour une banque, avec du JavaScript.'],
  ['coach', 'Conducteur de car', 'Un réseau qui se développe.'],
];
for (const [id, title, description] of CORPUS)
  await publishOffer(server, { id, title, description });

test.each<[string, string[]]>([
  ['soudeuse', ['welder']],
  ['SOUDEURS (h/f)', ['welder']],
  ['soud', ['welder']],
  ['soudeus', ['welder']],
  ['soudeuze', ['welder']],
  ['soudure', ['welder']],
  ['tig', ['welder']],
  ['inox soudeur lyon', ['welder']],
  ['chaudronniere', ['boilermaker']],
  ['aides soignantes', ['carer-short', 'carer']],
  ['AS', ['carer-short', 'carer']],
  ['infirmier', ['nurse']],
  ['infrimier', ['nurse']],
  ['PL', ['artic', 'lorry-long', 'lorry']],
  ['poids lourd', ['artic', 'lorry-long', 'lorry']],
  ['super lourd', ['artic', 'lorry-long', 'lorry']],
  ['chaufeur spl', ['artic', 'lorry-long', 'lorry']],
  ['conductri', ['coach', 'lorry-long', 'artic', 'lorry']],
  ['permis C', ['lorry']],
  ['rh', ['hr-long', 'hr']],
  ['ressources humaines', ['hr-long', 'hr']],
  ['ressources hum', ['hr-long', 'hr']],
  ['S.A.V.', ['repairs-long', 'repairs']],
  ['service apres vente', ['repairs-long', 'repairs']],
  ['caces 3', ['forklift']],
  ['caces 1', ['forklift', 'picker']],
  ['prep commande', ['picker']],
  ['macon', ['mason']],
  ['prof de maths', ['teacher']],
  ['c++', ['cpp']],
  ['C#', ['dotnet']],
  ['.NET', ['dotnet']],
  ['java', ['cpp']],
  ['banque', []],
  ['develop', ['dotnet', 'cpp', 'coach']],
  ['car', ['coach']],
  ['soudeur cariste', []],
  ["boulanger'); --", []],
])('“%s” finds %j, in a search and in an alert', async (q, expected) => {
  const { items } = await server.stranger.call(searchRoutes.offers, { query: { q } });
  expect(items.map(({ id }) => id)).toEqual(expected);

  const all = CORPUS.map(([id]) => id);
  const [matched] = await matchOffers(server.ctx(), [{ ...NO_CRITERIA, keywords: q }], all);
  expect(new Set(matched)).toEqual(new Set(expected));
});
