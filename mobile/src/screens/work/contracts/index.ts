import { contractRefusals } from '@shared/work/contracts/refusals';
import { contractRoutes } from '@shared/work/contracts/routes';
import { answersOf } from '../../../data/cache';
import type { Feature } from '../../../navigation/feature';
import { behindUnlock } from '../vault/UnlockGate';
import { CertificateScreen } from './CertificateScreen';
import { ContractPdfScreen } from './ContractPdfScreen';
import { ContractScreen } from './ContractScreen';
import { ContractsScreen } from './ContractsScreen';
import { texts } from './texts';

export const contracts: Feature = {
  texts: () => texts,
  refusals: () => [contractRefusals],
  screens: {
    Contracts: {
      getComponent: () => ContractsScreen,
      title: 'contracts.title',
      access: 'worker',
      menu: { group: 'papers', rank: 1, icon: 'document-text', hint: 'contracts.menuHint' },
    },
    Contract: {
      getComponent: () => ContractScreen,
      title: 'contracts.one',
      access: 'worker',
    },
    ContractCertificate: {
      getComponent: () => behindUnlock(CertificateScreen),
      title: 'contracts.certificate',
      access: 'worker',
    },
    ContractPdf: {
      getComponent: () => ContractPdfScreen,
      title: 'contracts.one',
      access: 'worker',
    },
  },
  lastingFiles: () =>
    answersOf(contractRoutes.read).flatMap(({ status, pdfKey }) =>
      status === 'toSign' ? pdfKey : [],
    ),
};
