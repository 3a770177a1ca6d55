import { proposalInputSchema } from '@shared/work/proposals/proposal';
import { offerIdIn } from '../../hiring/postings/sources';
import { cells, defineImport, optional, required, type Importer } from '../../platform/imports';
import { premiumsIn } from '../assignments/premiumCells';
import { shiftsFrom } from '../assignments/shiftCells';
import { siteOf } from '../assignments/site';
import { payRulesIn, TERM_COLUMNS, TERMS_MADE_FROM } from '../assignments/termColumns';
import { recordFrom, refIn, WORKER_COLUMNS } from '../workers/importColumns';
import { putProposal } from './agency';
import { proposals } from './tables';

const proposalRows = defineImport({
  columns: {
    ...WORKER_COLUMNS,
    ref: required(
      refIn(proposals),
      'référence',
      'réf',
      'proposition',
      'n° proposition',
      'proposal',
    ),
    startDate: required(cells.day, 'début', 'date de début', 'date début', 'du', 'start'),
    endDate: optional(cells.day, 'fin', 'date de fin', 'date fin', 'au', 'end'),
    respondBy: required(
      cells.deadline,
      'répondre avant',
      'répondre avant le',
      'réponse avant',
      'réponse avant le',
      'date limite',
      'date limite de réponse',
    ),
    city: required(cells.line, 'ville', 'commune'),
    ...TERM_COLUMNS,
    weeklyMinutes: optional(
      cells.duration,
      'heures par semaine',
      'heures hebdomadaires',
      'durée hebdomadaire',
    ),
    description: optional(cells.text, 'descriptif'),
    offerId: optional(offerIdIn('agency'), 'offre', 'offer'),
  },
  madeFrom: TERMS_MADE_FROM,
  key: ['workerRef', 'ref'],
  fromRow: (row) =>
    recordFrom(proposalInputSchema, {
      ...row,
      ...siteOf(row),
      premiums: premiumsIn(row),
      payRules: payRulesIn(row),
      shifts: shiftsFrom(row.shifts, row.startDate, row.endDate),
    }),
  write: (ctx, { key, sent }) => putProposal(ctx, key, sent),
});

export const proposalImport: Importer = {
  name: 'proposals',
  title: { fr: 'Propositions de mission', en: 'Proposals' },
  job: 'recruiting',
  kinds: [proposalRows],
};
