import type { Adapters } from './context';
import { diskStore } from './files/store';
import { smtpSender } from './mail/smtp';
import type { Settings } from './settings';

export function realAdapters(settings: Settings): Adapters {
  return {
    settings,
    clock: () => new Date(),
    mail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    sms: null,
    files: diskStore(settings.FILES_DIR),
  };
}
