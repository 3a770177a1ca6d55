import type { Feature } from '../../navigation/feature';
import { ProposalScreen } from './ProposalScreen';
import { ProposalsScreen } from './ProposalsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Proposals: undefined;
    Proposal: { id: string };
  }
}

export const proposals: Feature = {
  screens: {
    Proposals: {
      component: ProposalsScreen,
      path: 'proposals',
      title: 'proposals.title',
      access: 'worker',
    },
    Proposal: {
      component: ProposalScreen,
      path: 'proposals/:id',
      title: 'proposals.single',
      access: 'worker',
    },
  },
};
