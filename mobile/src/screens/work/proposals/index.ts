import { proposalRefusals } from '@shared/work/proposals/refusals';
import type { Feature } from '../../../navigation/feature';
import { ProposalScreen } from './ProposalScreen';
import { ProposalsScreen } from './ProposalsScreen';
import { texts } from './texts';

export const proposals: Feature = {
  texts: () => texts,
  refusals: () => [proposalRefusals],
  screens: {
    Proposals: {
      getComponent: () => ProposalsScreen,
      title: 'proposals.title',
      access: 'worker',
      menu: { group: 'schedule', rank: 3, icon: 'sparkles', hint: 'proposals.menuHint' },
    },
    Proposal: {
      getComponent: () => ProposalScreen,
      title: 'proposals.single',
      access: 'worker',
    },
  },
};
