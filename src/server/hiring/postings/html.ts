import { decodeHTMLStrict } from 'entities';
import { compile, type SelectorDefinition } from 'html-to-text';

// Only real tags count, so that "poids < 25 kg" and "<rh@agence.example>" stay as they are.
const BLOCK_TAG = /<\/?(p|br|div|[uo]l|li|h[1-6r]|table|tr|section|html|body)(\s[^<>]*)?\/?>/i;
const INLINE_TAG =
  /<\/?(a|b|i|u|em|strong|span|font|su[bp]|img|script|style)(\s+[\w-]+=[^<>]*)?\s?\/?>/i;

const selectors: SelectorDefinition[] = [
  ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ...['td', 'th'].map((selector) => ({
    selector,
    format: 'block',
    options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
  })),
  { selector: 'ul', options: { itemPrefix: '• ' } },
  { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
  { selector: 'img', format: 'skip' },
];

const fromBlocks = compile({ wordwrap: false, selectors, limits: { maxDepth: 100 } });

/** The text that a description in HTML shows. Any other is left as it is. */
export function withoutHtml(description: string): string {
  if (BLOCK_TAG.test(description)) return fromBlocks(description).trim();
  if (INLINE_TAG.test(description)) return fromBlocks(description.replaceAll('\n', '<br>')).trim();
  return decodeHTMLStrict(description);
}
