import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { agencyDay, DEFAULT_TIME_ZONE, instantAt } from '@shared/time';
import { assignmentInputSchema } from '@shared/work/assignments/assignment';
import { datedRateSchema, type DatedRate } from '@shared/work/wages/rates';
import { cells, defineImport, optional, required, type Importer } from '../../platform/imports';
import { reference } from '../../platform/imports/references';
import { readMinimumWages } from '../wages/minimumWages';
import { ASSIGNMENT_HEADERS, recordFrom, refIn, WORKER_COLUMNS } from '../workers/importColumns';
import { cancelAssignment, putAssignment } from './agency';
import { lowRates } from './lowRates';
import { premiumsIn } from './premiumCells';
import { shiftsFrom } from './shiftCells';
import { assignments } from './tables';
import { payRulesIn, TERM_COLUMNS, TERMS_MADE_FROM } from './termColumns';

const linesCell = cells.list((item) => item, z.string());

const endedByCell = cells.choice({
  agency: ['agence'],
  client: ['entreprise', 'entreprise utilisatrice'],
  worker: ['intérimaire', 'salarié'],
  hired: ['embauche', 'embauché'],
});

/** "01/02/2027 : 13,80". */
function datedRate(item: string): DatedRate {
  const [, from, rate] = /^([^\s:=]+) ?[\s:=] ?(.+)$/.exec(item) ?? [];
  if (from && rate) return { from: cells.day(from), hourlyRateCents: cells.hourlyRate(rate, '') };
  return cells.reject(
    item,
    cells.isNot({ fr: 'un taux daté', en: 'a dated rate' }, '"01/02/2027 : 13,80"'),
  );
}

const assignmentRows = defineImport({
  columns: {
    ...WORKER_COLUMNS,
    ref: required(refIn(assignments), 'référence', 'réf', ...ASSIGNMENT_HEADERS),
    startAt: required(cells.instant, 'début', 'date de début', 'date début', 'du', 'start'),
    startTime: optional(cells.time, 'heure de début', 'heure début', 'heure'),
    endAt: required(cells.day, 'fin', 'date de fin', 'date fin', 'au', 'end'),
    city: { ...optional(cells.line, 'ville', 'commune'), or: ['lat'] },
    address: optional(cells.text, 'adresse', 'lieu', 'lieu de mission'),
    ...TERM_COLUMNS,
    rates: optional(cells.list(datedRate, datedRateSchema), 'augmentations'),
    renews: optional(
      refIn(assignments),
      'renouvelle',
      'renouvellement de',
      'renouvellement',
      'prolonge',
      'mission précédente',
    ),
    'cancellation.by': optional(endedByCell, 'rupture par', 'rompue par'),
    'cancellation.lastDay': optional(cells.day, 'date de rupture', 'rompue le'),
    proposalRef: optional(reference, 'proposition', 'proposal'),
    contactRole: optional(cells.line, 'contact', 'interlocuteur', 'responsable'),
    sitePhone: optional(cells.phone, 'téléphone du site', 'téléphone site', 'tél site'),
    equipment: optional(linesCell, 'équipement', 'équipements', 'EPI'),
    documentsToBring: optional(linesCell, 'documents à apporter', 'documents'),
    checklist: optional(
      cells.list((label) => ({ label }), z.object({ label: z.string() })),
      'à faire',
    ),
  },
  madeFrom: { ...TERMS_MADE_FROM, address: ['city'], lat: ['city'] },
  key: ['workerRef', 'ref'],
  study: ({ ctx }) => readMinimumWages(ctx),
  fromRow(row, wages) {
    const firstDay = agencyDay(row.startAt);
    const shifts = shiftsFrom(row.shifts, firstDay, row.endAt);
    const hasNoTime = row.startAt === instantAt(DEFAULT_TIME_ZONE, firstDay);
    const time = row.startTime ?? shifts.find(({ date }) => date === firstDay)?.start;
    const assignment = recordFrom(assignmentInputSchema, {
      ...row,
      startAt: hasNoTime ? instantAt(DEFAULT_TIME_ZONE, firstDay, time) : row.startAt,
      address: row.address ?? [row.postcode, row.city].join(' '),
      contractType: row.contractType ?? 'INTERIM',
      contactRole: row.contactRole ?? 'Accueil',
      premiums: premiumsIn(row),
      payRules: payRulesIn(row),
      shifts,
    });
    const { 'cancellation.by': by, 'cancellation.lastDay': lastDay } = row;
    return { ...assignment, cancellation: by || lastDay ? { by, lastDay } : null, wages };
  },
  async write(ctx, { key, sent, cancellation, wages }) {
    const { outcome, row } = await putAssignment(ctx, key, sent);
    const ended = cancellation ? await cancelAssignment(ctx, key, cancellation) : row;
    const onlyEnded =
      outcome === 'unchanged' && !isDeepStrictEqual(ended.cancellation, row.cancellation);
    return { outcome: onlyEnded ? 'updated' : outcome, warnings: lowRates(wages, row) };
  },
});

export const assignmentImport: Importer = {
  name: 'assignments',
  title: { fr: 'Missions', en: 'Assignments' },
  job: 'recruiting',
  kinds: [assignmentRows],
};
