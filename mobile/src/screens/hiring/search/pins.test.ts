import { mainTerritoryOf } from './pins';

test('one offer overseas does not stretch the map across an ocean', () => {
  const spots = [
    { city: 'Saint-Denis', lat: -20.88, lng: 55.45 },
    { city: 'Brest', lat: 48.39, lng: -4.49 },
    { city: 'Bonifacio', lat: 41.39, lng: 9.16 },
  ];
  expect(mainTerritoryOf(spots).map(({ city }) => city)).toEqual(['Brest', 'Bonifacio']);
});
