import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cityRoutes } from '@shared/hiring/cities/routes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { serverForSuite } from '../../../../test/support/suite';
import { allCommunes, cityByCode } from './communes';
import { nearestCommune } from './nearest';
import { allPlaces, placeByCode } from './places';
import { resolveCity } from './resolve';
import { resolvePlace, suggestPlaces } from './suggest';

const server = await serverForSuite();
const find = async (q) => (await server.stranger.call(cityRoutes.find, { query: { q } })).items;
const anyCommune = fc.nat(allCommunes().length - 1).map((index) => allCommunes()[index]);

test('the list covers every department, with the arrondissements', () => {
  expect(new Set(allCommunes().map(({ department }) => department)).size).toBe(101);
  expect(allCommunes().filter(({ name }) => /^(Paris|Lyon|Marseille) \d/.test(name))).toHaveLength(
    45,
  );
  expect(allCommunes().filter(({ lat, lng }) => !Number.isFinite(lat + lng))).toEqual([]);
});

describe('suggestions', () => {
  test.each([
    ['st etienne', '42218'],
    ['69003', '69383'],
    ['Lyon 3', '69383'],
    ['lyon 3ème arrondissement', '69383'],
    ['Paris 1', '75101'],
    ['lyon', '69123'],
    ['marsei', '13055'],
    ['havre', '76351'],
    ['Valence (82)', '82186'],
    ['93200 saint-denis', '93066'],
    ['L’HAY LES ROSES', '94038'],
    ['vandoeuvre', '54547'],
    ['mamoudzou', '97611'],
    ['13001', '13201'],
    ['Aix', '13001'],
    ['St-Ouen', '93070'],
    ['St-Ouen 41', '41226'],
    ['Boulogne', '92012'],
    ['Toul', '54528'],
    ['Vienne', '38544'],
    ['Marseile', '13055'],
    ['Lyno', '69123'],
    ['Renes', '35238'],
    ['Montpelier', '34172'],
    ['Clairmont-Ferrand', '63113'],
    ['Vénisieux 69', '69259'],
    ['La Défense', 'Z01'],
    ['defense', 'Z01'],
    ['Marne la Vallée', 'Z02'],
    ['Roissy', 'Z05'],
    ['69', '69'],
    ['2A', '2A'],
    ['Rhône', '69'],
    ['seine st denis', '93'],
    ['Réunion', '974'],
    ['Bretagne', 'R53'],
    ['ile de france', 'R11'],
    ['Alsace', 'R42'],
    ['PACA', 'R93'],
  ])('"%s" gives %s first', async (typed, code) => {
    expect((await find(typed))[0].code).toBe(code);
  });

  test('namesakes come with their department, the larger first', async () => {
    expect((await find('saint denis')).slice(0, 2)).toMatchObject([
      { name: 'Saint-Denis', department: '974' },
      { name: 'Saint-Denis', department: '93' },
    ]);
  });

  test.each(['', '%', 'zzzz'])('"%s" gives nothing', async (typed) => {
    expect(await find(typed)).toEqual([]);
  });

  test('any commune is found by its own name', () => {
    fc.assert(
      fc.property(anyCommune, ({ name, code }) =>
        suggestPlaces(name).places.some((place) => place.code === code),
      ),
    );
  });

  test('the code of any place leads back to it', () => {
    expect(allPlaces().filter(({ code, name }) => placeByCode(code).name !== name)).toEqual([]);
    expect(placeByCode('R94').departments).toEqual(['2A', '2B']);
  });
});

describe('what a user typed', () => {
  test.each([
    ['lyon', 'Lyon'],
    ['Paris', 'Paris'],
    ['La Rochelle', 'La Rochelle'],
    ['La Défense', 'La Défense'],
    ['13001', 'Marseille 1er'],
    ['Lyon 69003', 'Lyon 3e'],
    ['Valence (26)', 'Valence'],
    ['Seynod', 'Annecy'],
    ['Gironde', 'Gironde'],
  ])('"%s" can only be %s', (typed, name) => {
    expect(resolvePlace(typed).name).toBe(name);
  });

  test.each(['La Dé', 'Aix', 'St-Ouen', 'Saint-Denis', 'Vienne', '69400', 'Marseile', 'zzzz'])(
    '"%s" is not taken without asking',
    (typed) => {
      expect(suggestPlaces(typed).certain).toBe(false);
      expect(() => resolvePlace(typed)).toThrow(typed);
    },
  );
});

test('a profile takes only a town that is known, with its position', async () => {
  const user = await server.signUp();
  const moveTo = (city) => user.call(accountRoutes.update, { body: { city } });
  expect(await moveTo('brest')).toMatchObject({ city: 'Brest (29)', lat: expect.closeTo(48.4, 1) });
  for (const city of ['zzzz', 'Saint-Denis', 'Gironde']) {
    await expect(moveTo(city)).rejects.toMatchObject({ status: 422, field: 'city' });
  }
});

describe('the town at a position', () => {
  const townAt = async (query) => (await server.stranger.call(cityRoutes.nearest, { query })).city;

  test('is the nearest one, and none abroad', async () => {
    expect(await townAt({ lat: 45.667, lng: 4.9 })).toMatchObject({ name: 'Corbas' });
    expect(await townAt({ lat: 51.5, lng: -0.12 })).toBeNull();
  });

  test('each work area lies in its department, or on its border', () => {
    const astray = allPlaces()
      .filter(({ kind }) => kind === 'workArea')
      .filter(({ lat, lng, department }) =>
        [-0.02, 0, 0.02].every(
          (north) => nearestCommune({ lat: lat + north, lng }).department !== department,
        ),
      );
    expect(astray).toEqual([]);
  });
});

describe('resolving a place', () => {
  test.each([
    ['07 - AUBENAS', null, 'Aubenas'],
    ['69 - LYON 05', '69005', 'Lyon 5e'],
    ['Paris 9e Arrondissement', null, 'Paris 9e'],
    ['Lyon', '69003', 'Lyon'],
    ['NANTES CEDEX 1', '44041', 'Nantes'],
    ['Villefranche', '69400', 'Villefranche-sur-Saône'],
    ['Chalon s/ Saône', null, 'Chalon-sur-Saône'],
    ['Sophia Antipolis', '06560', 'Valbonne'],
    ['Lomme', '59160', 'Lille'],
  ])('%s, %s is %s', (label, postcode, name) => {
    expect(resolveCity(label, postcode).name).toBe(name);
  });

  test.each([
    ['Valence', null, 'could be several communes: Valence (26), Valence (82)'],
    ['Zone nord', '69400', 'could be several'],
    ['France', null, 'does not name a commune'],
    ['86 - Vienne', null, 'does not name a commune'],
    ['53 - Mayenne', null, 'does not name a commune'],
    ['Marseille', '69003', 'does not name a commune'],
  ])('%s, %s is not guessed', (label, postcode, message) => {
    expect(() => resolveCity(label, postcode)).toThrow(message);
  });

  test('a CEDEX code tells one overseas Saint-Pierre from the others', () => {
    expect(resolveCity('ST PIERRE CEDEX', '97448').department).toBe('974');
  });

  test('any commune resolves by its name and postcode', () => {
    fc.assert(
      fc.property(
        anyCommune,
        (commune) => resolveCity(commune.name, commune.postcodes[0]) === commune,
      ),
    );
  });

  test('the code of a former commune gives the one that absorbed it', () => {
    expect(cityByCode('74011').name).toBe('Annecy');
  });
});
