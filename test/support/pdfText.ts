import 'core-js/stable/array-buffer/transfer-to-fixed-length.js';
import 'core-js/stable/promise/with-resolvers.js';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text of each page, as another reader than our own writer finds it. */
export async function pdfPages(source: Uint8Array | Response) {
  const data = new Uint8Array(source instanceof Response ? await source.arrayBuffer() : source);
  const loading = getDocument({ data, verbosity: VerbosityLevel.ERRORS });
  const pdf = await loading.promise;
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .map((item) => ('str' in item ? item.str : ''))
        .join(' ')
        .replace(/\s+/g, ' ')
        .trim(),
    );
  }
  await loading.destroy();
  return pages;
}
