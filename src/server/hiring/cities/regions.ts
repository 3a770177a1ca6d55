import CURRENT from './regions.json' with { type: 'json' };

interface Region {
  /** INSEE's. */
  code: string;
  /** The first is the one shown. */
  names: string[];
  departments: string[];
}

const NICKNAMES: Record<string, string[]> = {
  '11': ['IDF', 'Région parisienne'],
  '84': ['AURA'],
  '93': ['PACA', 'Région Sud'],
};

/** They were merged into larger ones in 2016, and people still name them. */
const FORMER: Region[] = [
  { code: '21', names: ['Champagne-Ardenne'], departments: ['08', '10', '51', '52'] },
  { code: '22', names: ['Picardie'], departments: ['02', '60', '80'] },
  { code: '26', names: ['Bourgogne'], departments: ['21', '58', '71', '89'] },
  { code: '31', names: ['Nord-Pas-de-Calais'], departments: ['59', '62'] },
  { code: '41', names: ['Lorraine'], departments: ['54', '55', '57', '88'] },
  { code: '42', names: ['Alsace'], departments: ['67', '68'] },
  { code: '43', names: ['Franche-Comté'], departments: ['25', '39', '70', '90'] },
  { code: '54', names: ['Poitou-Charentes'], departments: ['16', '17', '79', '86'] },
  { code: '72', names: ['Aquitaine'], departments: ['24', '33', '40', '47', '64'] },
  {
    code: '73',
    names: ['Midi-Pyrénées'],
    departments: ['09', '12', '31', '32', '46', '65', '81', '82'],
  },
  { code: '74', names: ['Limousin'], departments: ['19', '23', '87'] },
  {
    code: '82',
    names: ['Rhône-Alpes'],
    departments: ['01', '07', '26', '38', '42', '69', '73', '74'],
  },
  { code: '83', names: ['Auvergne'], departments: ['03', '15', '43', '63'] },
  { code: '91', names: ['Languedoc-Roussillon'], departments: ['11', '30', '34', '48', '66'] },
];

export const DEPARTMENTS = CURRENT.flatMap((region) => region.departments);

/** An overseas region is left out, as it is its one department. */
export const REGIONS: Region[] = [
  ...CURRENT.filter(({ departments }) => departments.length > 1).map(
    ({ code, name, departments }) => ({
      code,
      names: [name, ...(NICKNAMES[code] ?? [])],
      departments: departments.map((department) => department.code),
    }),
  ),
  ...FORMER,
];
