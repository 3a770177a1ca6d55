import { labelOf, type City } from '@shared/hiring/cities/city';
import { cityRefusals } from '@shared/hiring/cities/refusals';
import { allCommunes, type Commune } from './communes';
import { lookup } from './lookup';
import { nameKey } from './nameKey';

/** Small communes whose name, with no postcode, means the department or the region. */
const AREA_NAMES = ['bretagne', 'correze', 'doubs', 'la reunion', 'mayenne'];

const NAMED_IN_REFUSAL = 5;

const WITH_DEPARTMENT = [
  /^(?<department>\d[\dAB]\d?) ?- ?(?<name>.+)$/,
  /^(?<name>.+)\((?<department>\d[\dAB]\d?)\)$/,
];

const withName = lookup(allCommunes, ({ keys }) => keys);
const withPostcode = lookup(allCommunes, ({ postcodes }) => postcodes);

/**
 * The one commune that a name ("Aubenas", "07 - AUBENAS", "Valence (26)") and perhaps a postcode
 * stand for. It refuses rather than guess between several.
 */
export function resolveCity(label: string, postcode: string | null = null): Commune {
  const { name = label, department } =
    WITH_DEPARTMENT.map((spelling) => spelling.exec(label)?.groups).find(Boolean) ?? {};
  const key = nameKey(name);
  const possible = candidates(key, postcode).filter(
    (commune) => !department || commune.department === department,
  );
  const stillNamedSo = possible.filter(({ keys }) => keys[0] === key);
  const best = stillNamedSo.length > 0 ? stillNamedSo : possible;
  if (best.length === 1) return best[0]!;

  const place = postcode ? `${label}, ${postcode}` : label;
  if (best.length === 0) throw cityRefusals.place_unknown({ place });
  throw cityRefusals.place_ambiguous({ place, among: firstLabelsOf(best) });
}

/** The few that a refusal names. */
export function firstLabelsOf(cities: City[]): string {
  return cities.slice(0, NAMED_IN_REFUSAL).map(labelOf).join(', ');
}

function candidates(key: string, postcode: string | null): Commune[] {
  const named = withName(key);
  if (!postcode) return AREA_NAMES.includes(key) ? [] : named;
  const served = withPostcode(postcode);
  const fromSurest = [
    named.filter((commune) => served.includes(commune)),
    // A CEDEX code, or that of an arrondissement, only starts like its commune's own. Overseas,
    // it takes three digits to tell the department.
    named.filter(({ postcodes }) => postcodes[0]?.startsWith(postcode.slice(0, 3))),
    named.filter(({ postcodes }) => postcodes[0]?.startsWith(postcode.slice(0, 2))),
    served.filter(({ keys }) => ` ${keys[0]} `.includes(` ${key} `)),
    // A district or a business park, unless the name is that of a commune elsewhere.
    named.length === 0 ? served : [],
  ];
  return fromSurest.find((communes) => communes.length > 0) ?? [];
}

/** In Paris, Lyon and Marseille, the arrondissement that has this postcode. */
export function arrondissementOf(city: Commune, postcode: string): Commune | null {
  return (
    withPostcode(postcode).find(({ name }) => name.replace(/ \d+er?$/, '') === city.name) ?? null
  );
}
