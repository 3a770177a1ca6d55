import type { Domain } from '../../identity/access/domain';
import type { Importer } from '../../platform/imports';
import { FOLDER_OPTION } from '../pdfs/folder';
import { payslipIndex } from './indexFile';
import { onePdf } from './onePdf';

export const payslipImport: Importer = {
  name: 'payslips',
  title: { fr: 'Bulletins de paie', en: 'Payslips' },
  job: 'payroll',
  options: [
    {
      name: 'period',
      value: 'month',
      text: {
        fr: 'Le mois des bulletins, si le fichier est leur PDF',
        en: 'The month of the payslips, where the file is their PDF',
      },
    },
    FOLDER_OPTION,
  ],
  kinds: [payslipIndex],
  pdf: onePdf,
};

export const payslipsDomain: Domain = { imports: [payslipImport] };
