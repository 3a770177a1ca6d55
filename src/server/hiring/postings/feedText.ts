import { decodeHTML } from 'entities';
import iconv from 'iconv-lite';

const BOTH_GENDERS =
  /(?:- ?)?[([]* ?(?<![\p{L}\d])(?:[hm] ?[-/] ?f|f ?[-/] ?[hm])(?:\/(?:x|d|nb))?(?![\p{L}\d])(?: ?[)\]]+)?/giu;

/** Undoes what job boards do to a text on its way into the feed. */
export function cleanText(text: string): string {
  return (
    decodeHTML(text)
      .replace(/\/r\/n|\r\n?|<br ?\/?>/gi, '\n')
      .replace(/[\u0080-\u009f]/g, (byte) =>
        iconv.decode(Buffer.from(byte, 'latin1'), 'windows-1252'),
      )
      // Word's bullets are in a private font.
      .replace(/\p{Co}/gu, '•')
      .replace(/\*{2,}/g, '')
      // The feed writes "¿" for a character that it could not store, most often a space.
      .replace(/[ \t¿\ufffd]{2,}|[\t¿\ufffd]/g, ' ')
      .replace(/ \n ?|\n /g, '\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim()
      .replace(/^"""(.*)"""$|^"([^"]*)"$/s, '$1$2')
  );
}

/** Says "(H/F)" once, at the end, if the title said it at all. */
export function cleanTitle(title: string): string {
  const text = cleanText(title).replace(/\s+/g, ' ');
  const bare = text.replace(BOTH_GENDERS, keepUnpairedBracket);
  if (bare === text) return text;
  return `${cleanText(bare.replace(/[ -]{1,9}$/, ''))
    .replace(/ \)/g, ')')
    .trim()} (H/F)`;
}

/** In "(Soudeur H/F)", the closing bracket belongs to the words before. */
function keepUnpairedBracket(mention: string): string {
  const [opening = '', closing = ''] = [/[([]/, /[)\]]/].map(
    (bracket) => bracket.exec(mention)?.[0],
  );
  return opening && closing ? ' ' : `${closing} ${opening}`;
}
