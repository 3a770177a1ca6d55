import type { Settings } from './platform/config/settings';
import type { Adapters } from './platform/context/adapters';
import { redrawApart } from './platform/files/redrawApart';
import { diskStore } from './platform/files/store';
import { smtpSender } from './platform/mail/smtp';
import { pdfThreads } from './platform/pdf/threads';

export function realAdapters(settings: Settings): Adapters {
  return {
    settings,
    mail: smtpSender(settings),
    sms: null,
    files: diskStore(settings.FILES_DIR),
    // The build puts these three entries beside the server's.
    importProgram: new URL('./desk-import.js', import.meta.url),
    pdf: pdfThreads(new URL('./pdf-tools.js', import.meta.url)),
    redrawPhoto: (content, format) =>
      redrawApart(new URL('./redraw-photo.js', import.meta.url), content, format),
  };
}
