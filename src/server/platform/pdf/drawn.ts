import {
  decodePDFRawStream,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFArray,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

/** A name, where an operator takes it as a font, an image, a form, a colour or the like. */
const USED_NAME =
  /\/([^\s/[\]()<>{}%]+)(?=(?:\s+[-+.\d]+)?\s+(?:Tf|Do|gs|cs|CS|scn|SCN|sh|BDC|DP)\b)|\/(?:CS|ColorSpace)\s*\/([^\s/[\]()<>{}%]+)/g;
/** The annotation flags "Hidden" and "NoView". */
const UNSEEN = 0b10_0010;

export function dictAt(dict: PDFDict, key: string): PDFDict | undefined {
  const value = dict.lookup(PDFName.of(key));
  return value instanceof PDFDict ? value : undefined;
}

/** The resources that these content streams call by name. */
export function namesIn(
  context: PDFContext,
  drawings: PDFObject[],
  forms: PDFDict | undefined,
): Set<PDFName> {
  const names = new Set(namesCalledBy(drawings.map((drawing) => context.lookup(drawing))));
  // A form with no resources of its own uses those of its page. The loop also visits what it adds.
  for (const name of names) {
    const form = forms?.lookup(name);
    if (!(form instanceof PDFRawStream) || dictAt(form.dict, 'Resources')) continue;
    if (form.dict.lookup(PDFName.of('Subtype')) !== PDFName.of('Form')) continue;
    for (const inner of namesCalledBy([form])) names.add(inner);
  }
  return names;
}

function namesCalledBy(streams: (PDFObject | undefined)[]): PDFName[] {
  const operators = streams
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join('\n');
  return Array.from(operators.matchAll(USED_NAME), ([, name, colour]) =>
    PDFName.of(name ?? colour!),
  );
}

export function shownAnnotations(annotations: PDFArray | undefined): PDFDict[] {
  return Array.from({ length: annotations?.size() ?? 0 }, (_, index) => annotations!.lookup(index))
    .filter((annotation) => annotation instanceof PDFDict)
    .filter((annotation) => {
      const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
      return dictAt(annotation, 'AP') && !(flags & UNSEEN);
    });
}
