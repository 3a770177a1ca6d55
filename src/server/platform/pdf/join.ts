import { PDFDocument } from 'pdf-lib';
import { withPdf } from './read';

/** Every page of each PDF, in order. */
export async function joinPdfs(contents: Uint8Array[]): Promise<Uint8Array> {
  const joined = await PDFDocument.create({ updateMetadata: false });
  for (const content of contents) {
    // Payroll programs often encrypt a payslip against changes, with no password to open it.
    const readable = (await withPdf(content, (pdf) => pdf.decrypted())) ?? content;
    const source = await PDFDocument.load(readable, { updateMetadata: false });
    for (const page of await joined.copyPages(source, source.getPageIndices()))
      joined.addPage(page);
  }
  return joined.save();
}
