import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
  type PDFPage,
} from 'pdf-lib';
import { dictAt, namesIn, shownAnnotations } from './drawn';

const PAGE_KEYS = ['MediaBox', 'CropBox', 'Rotate', 'UserUnit', 'Group', 'Contents'];
/** What draws an annotation or a form's field. Its links and its field's siblings stay behind. */
const ANNOTATION_KEYS = ['Rect', 'F', 'AS', 'AP'];
/** These draw nothing, and may lead to the rest of the document. */
const UNDRAWN = /^\/(Parent|Metadata|PieceInfo|StructParents?|OPI|Alternates|AF|Ref|PTEX\..*)$/;

const RESOURCES = PDFName.of('Resources');

/**
 * Gives a function that makes a PDF of some pages, numbered from 1, with only what they draw. The
 * library's own `copyPages` also brings whatever a page shares with the others or links to. The same
 * pages always give the same bytes.
 */
export async function splitterOf(
  content: Uint8Array,
): Promise<{ pageCount: number; extract(numbers: number[]): Promise<Uint8Array> }> {
  const pages = (await PDFDocument.load(content, { updateMetadata: false })).getPages();
  return {
    pageCount: pages.length,
    async extract(numbers) {
      const part = await PDFDocument.create({ updateMetadata: false });
      const copyPage = pageCopier(pages[0]!.doc.context, part.context);
      for (const number of numbers) copyPage(pages[number - 1]!, part.addPage());
      return part.save({ useObjectStreams: false, objectsPerTick: Infinity });
    },
  };
}

function pageCopier(from: PDFContext, to: PDFContext): (source: PDFPage, target: PDFPage) => void {
  const copies = new Map<PDFRef, PDFRef>();

  function copy(object: PDFObject | undefined): PDFObject {
    if (object instanceof PDFRef) return copies.get(object) ?? copyIndirect(object);
    if (object instanceof PDFArray) return to.obj(object.asArray().map(copy));
    if (object instanceof PDFRawStream)
      return PDFRawStream.of(copyDict(object.dict, [object]), object.contents);
    if (!(object instanceof PDFDict)) return object ?? PDFNull;
    if (/^\/(Pages?|Catalog)$/.test(String(object.get(PDFName.of('Type'))))) return PDFNull;
    // A Type 3 font draws each of its letters with a stream.
    return copyDict(object, dictAt(object, 'CharProcs')?.values() ?? []);
  }

  function copyIndirect(ref: PDFRef): PDFRef {
    const copied = to.nextRef();
    copies.set(ref, copied);
    to.assign(copied, copy(from.lookup(ref)));
    return copied;
  }

  function copyDict(dict: PDFDict, drawings: PDFObject[]): PDFDict {
    const copied = to.obj({});
    for (const [key, value] of dict.entries()) {
      if (key === RESOURCES) copied.set(key, copyResources(dictAt(dict, 'Resources'), drawings));
      else if (!UNDRAWN.test(key.asString())) copied.set(key, copy(value));
    }
    return copied;
  }

  /** Many programs give all pages one list of every font, image and form in the document. */
  function copyResources(resources: PDFDict | undefined, drawings: PDFObject[]): PDFDict {
    const used = to.obj({});
    const names = namesIn(from, drawings, resources && dictAt(resources, 'XObject'));
    for (const category of resources?.keys() ?? []) {
      const all = dictAt(resources!, category.decodeText());
      const kept = to.obj({});
      for (const name of names) if (all?.has(name)) kept.set(name, copy(all.get(name)));
      if (all) used.set(category, kept);
    }
    return used;
  }

  function copyKeys(
    keys: string[],
    get: (key: PDFName) => PDFObject | undefined,
    target: PDFDict,
  ): PDFDict {
    for (const key of keys.map(PDFName.of)) if (get(key)) target.set(key, copy(get(key)));
    return target;
  }

  return ({ node: source }, { node: target }) => {
    copyKeys(PAGE_KEYS, (key) => source.getInheritableAttribute(key), target);
    const contents = source.Contents();
    const drawings = contents instanceof PDFArray ? contents.asArray() : [contents ?? PDFNull];
    target.set(RESOURCES, copyResources(source.Resources(), drawings));
    const stamps = shownAnnotations(source.Annots()).map((shown) =>
      to.register(
        copyKeys(
          ANNOTATION_KEYS,
          (key) => shown.get(key),
          to.obj({ Type: 'Annot', Subtype: 'Stamp' }),
        ),
      ),
    );
    target.set(PDFName.of('Annots'), to.obj(stamps));
  };
}
