type WorkArea = [code: string, department: string, lat: number, lng: number, ...names: string[]];

/**
 * Where many people work, under a name that no commune has. The first name is the one shown.
 * Clients may keep a code, so one is never given to another place.
 */
// prettier-ignore
export const WORK_AREAS: WorkArea[] = [
  ['Z01', '92', 48.892, 2.238, 'La Défense', 'Paris La Défense'],
  ['Z02', '77', 48.845, 2.66, 'Marne-la-Vallée'],
  ['Z03', '77', 48.855, 2.78, 'Val d’Europe'],
  ['Z04', '77', 48.872, 2.779, 'Disneyland Paris', 'Disneyland', 'Disney'],
  ['Z05', '95', 49.01, 2.548, 'Aéroport de Roissy', 'Roissy CDG', 'CDG', 'Roissy Charles de Gaulle', 'Aéroport Charles de Gaulle'],
  ['Z06', '94', 48.728, 2.365, 'Aéroport d’Orly'],
  ['Z07', '94', 48.757, 2.351, 'Marché de Rungis', 'MIN de Rungis'],
  ['Z08', '78', 48.787, 2.045, 'Saint-Quentin-en-Yvelines', 'SQY'],
  ['Z09', '95', 49.037, 2.08, 'Cergy-Pontoise'],
  ['Z10', '91', 48.71, 2.17, 'Plateau de Saclay', 'Paris-Saclay'],
  ['Z11', '91', 48.685, 2.2, 'Courtabœuf'],
  ['Z12', '77', 48.615, 2.55, 'Sénart', 'Carré Sénart'],
  ['Z13', '93', 48.91, 2.36, 'La Plaine Saint-Denis'],
  ['Z14', '93', 48.98, 2.51, 'Paris Nord 2'],
  ['Z15', '06', 43.616, 7.055, 'Sophia Antipolis'],
  ['Z16', '69', 45.761, 4.857, 'La Part-Dieu', 'Lyon Part-Dieu'],
  ['Z17', '69', 45.73, 4.832, 'Lyon Gerland'],
  ['Z18', '69', 45.722, 5.078, 'Aéroport Lyon Saint-Exupéry', 'Lyon Saint-Exupéry'],
  ['Z19', '69', 45.68, 4.85, 'Vallée de la Chimie'],
  ['Z20', '01', 45.83, 5.27, 'Plaine de l’Ain'],
  ['Z21', '38', 45.655, 5.11, 'Parc de Chesnes'],
  ['Z22', '38', 45.213, 5.8, 'Inovallée'],
  ['Z23', '73', 45.642, 5.87, 'Savoie Technolac', 'Technolac'],
  ['Z24', '26', 44.335, 4.73, 'Tricastin'],
  ['Z25', '59', 50.638, 3.075, 'Euralille'],
  ['Z26', '31', 43.77, 1.37, 'Eurocentre'],
  ['Z27', '13', 43.419, 5.365, 'Plan de Campagne'],
  ['Z28', '13', 43.49, 5.37, 'Les Milles', 'Aix-les-Milles'],
  ['Z29', '13', 43.311, 5.368, 'Euroméditerranée', 'La Joliette'],
  ['Z30', '13', 43.69, 5.76, 'Cadarache'],
  ['Z31', '86', 46.665, 0.365, 'Futuroscope'],
  ['Z32', '68', 47.598, 7.53, 'EuroAirport', 'Aéroport de Bâle-Mulhouse'],
];
