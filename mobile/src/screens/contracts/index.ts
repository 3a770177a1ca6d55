import type { Feature } from '../../navigation/feature';
import { ContractPdfScreen } from './ContractPdfScreen';
import { ContractScreen } from './ContractScreen';
import { ContractsScreen } from './ContractsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Contracts: undefined;
    Contract: { id: string };
    ContractPdf: { id: string };
  }
}

export const contracts: Feature = {
  screens: {
    Contracts: {
      component: ContractsScreen,
      path: 'contracts',
      title: 'contracts.title',
      access: 'worker',
    },
    Contract: {
      component: ContractScreen,
      path: 'contracts/:id',
      title: 'contracts.one',
      access: 'worker',
    },
    ContractPdf: {
      component: ContractPdfScreen,
      path: 'contracts/:id/pdf',
      title: 'contracts.one',
      access: 'worker',
    },
  },
};
