import type { Settings } from './platform/config/settings';
import type { Adapters } from './platform/context/adapters';
import { diskStore } from './platform/files/store';
import { smtpSender } from './platform/mail/smtp';

export function realAdapters(settings: Settings): Adapters {
  return {
    settings,
    mail: smtpSender(settings),
    sms: null,
    files: diskStore(settings.FILES_DIR),
  };
}
