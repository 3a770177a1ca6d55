import { MAX_TRADES } from '@shared/hiring/search/routes';
import { tradeMentions } from '../trades/mentions';
import type { Phrase } from '../trades/trades';
import { isList, stemsOf, termsOf, type Term } from '../words/terms';
import { companyNameKey, type Fact } from './keys';

/** Words past these are ignored, which bounds what one search can cost. */
const MAX_KEYWORDS = 12;

/** Words that act as a filter. Where two overlap, the first listed counts. */
const FILTER_WORDS: [words: string, facts: Fact[]][] = [
  ['cdi[ -]int[eé]rim(aire)?|cdii', ['CDI_INT']],
  ['cdi', ['CDI']],
  ['cdd', ['CDD']],
  ['int[eé]rim(aire)?s?|travail temporaire', ['INTERIM']],
  ['alternance|alternante?s?|apprentie?s?|apprentissage', ['ALTERNANCE', 'APPRENTISSAGE']],
  ['contrat pro|professionnalisation', ['ALTERNANCE']],
  ['temps[ -]partiel|mi[ -]temps', ['part']],
  ['temps[ -](plein|complet)|plein[ -]temps', ['full']],
  ['(sans|pas de|pas le|ni) (permis( de conduire| b)?|voiture|v[eé]hicule)', ['noLicence']],
  [
    'd[eé]butante?s?( accept[eé]e?s?)?|(sans|ni) (exp[eé]riences?|dipl[oô]mes?|qualification)',
    ['beginners'],
  ],
  // To look for the word that follows would find the very offers that are not wanted.
  ['(sans|sauf|pas de) [\\p{L}-]+', []],
];
const FILTERS = FILTER_WORDS.map(([words, facts]) => ({
  pattern: new RegExp(`(?<![\\p{L}\\d])(${words})(?![\\p{L}\\d])`, 'gu'),
  facts,
}));

const FILLER = new Set(
  stemsOf(`je suis veux voudrais souhaite cherche chercher recherche trouver travailler recrute
    emploi offre annonce job poste travail boulot métier contrat mission urgent comme tant près
    proche autour moi bonjour svp`),
);

/** Beside a trade, these say nothing more: "ouvrier qualifié en maçonnerie". */
const FILLER_BESIDE_TRADE = new Set(
  stemsOf(`agent employé ouvrier opérateur aide polyvalent qualifié confirmé expérimenté diplômé
    état secteur domaine heures faire occuper`),
);

/** What the words of a query ask for. */
export interface Reading {
  /** Every word, as if none had a special meaning. */
  terms: Term[];
  /** The key of a company whose name is the whole query. */
  companyName: string | null;
  phrases: Phrase[];
  facts: Fact[];
  /** What is left once trades, filters and filler are taken out. */
  keywords: Term[];
}

export function readQuery(q: string): Reading {
  const facts = new Set<Fact>();
  let text = q.normalize().toLowerCase().replace(/\s+/g, ' ');
  for (const filter of FILTERS) {
    const rest = text.replace(filter.pattern, ' ');
    if (rest !== text) filter.facts.forEach((fact) => facts.add(fact));
    text = rest;
  }

  const terms = termsOf(text);
  const mentions = tradeMentions(
    terms.map(({ stem }) => stem),
    { isList: isList(text) },
  );
  const named = new Set(mentions.flatMap(({ places }) => places));
  const isFiller = (stem: string): boolean =>
    FILLER.has(stem) || (named.size > 0 && FILLER_BESIDE_TRADE.has(stem));
  return {
    terms: termsOf(q).slice(0, MAX_KEYWORDS),
    companyName: companyNameKey(q),
    phrases: mentions.slice(0, MAX_TRADES).map(({ phrase }) => phrase),
    facts: [...facts],
    keywords: terms
      .filter(({ stem }, at) => !named.has(at) && !isFiller(stem))
      .slice(0, MAX_KEYWORDS),
  };
}

/** False for "H/F" or "offre d’emploi", which every offer would match. */
export function asksForSomething(q: string): boolean {
  const { phrases, facts, keywords } = readQuery(q);
  return phrases.length + facts.length + keywords.length > 0;
}
