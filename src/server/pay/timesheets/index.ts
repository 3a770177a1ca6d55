import type { Domain } from '../../identity/access/domain';
import type { Importer } from '../../platform/imports';
import { byDay } from './byDay';
import { byPayCode } from './byPayCode';
import { grid } from './grid';

/** Turns hours, in the layouts that payroll writes them in, into weekly statements. */
export const statementImport: Importer = {
  name: 'statements',
  title: { fr: 'Relevés d’heures', en: 'Weekly activity statements' },
  job: 'payroll',
  options: [
    {
      name: 'force',
      text: {
        fr: 'Laisser le fichier retirer des jours à une semaine signée',
        en: 'Let the file drop days from a signed week',
      },
    },
  ],
  kinds: [byDay, byPayCode, grid],
};

export const timesheetsDomain: Domain = { imports: [statementImport] };
