import { slotName } from '@shared/hiring/documents/document';
import { fullName } from '@shared/identity/accounts/profile';
import { actsAs } from '@shared/identity/staff/role';
import type { Content } from '../../platform/http/endpoint';
import { html } from '../../platform/pages/page';
import { branchField } from '../kit/branches';
import { exportButton, exportList, shownSlice } from '../kit/excel';
import { hiddenFields } from '../kit/fields';
import { action, filters } from '../kit/forms';
import { deskPage, MENU } from '../kit/layout';
import { hint, linkButton, row, type Markup } from '../kit/parts';
import { workerPath, type DeskContext } from '../kit/route';
import { pagedTable, type Column } from '../kit/table';
import { WORDS } from '../kit/words';
import { knownCertificates } from './certificates';
import { findWorkers, type FoundWorker } from './search';

const MAX_SUGGESTED = 200;

function columnsFor({ query, language, format }: DeskContext): Column<FoundWorker>[] {
  const columns: Column<FoundWorker>[] = [
    [WORDS.name, fullName, workerPath],
    [WORDS.workerRef, ({ workerRef }) => workerRef],
    [WORDS.branch, ({ branchName }) => branchName],
    [WORDS.phone, ({ phone, accountPhone }) => phone ?? accountPhone],
    [
      { fr: 'Compte', en: 'Account' },
      ({ profileId }) =>
        profileId
          ? [{ fr: 'Relié', en: 'Linked' }, 'good']
          : [{ fr: 'Non relié', en: 'Not linked' }, 'quiet'],
    ],
  ];
  if (query.day) {
    columns.push([
      { fr: 'Ce jour-là', en: 'That day' },
      ({ volunteers }) =>
        volunteers
          ? [{ fr: 'Se dit disponible', en: 'Says available' }, 'good']
          : [{ fr: 'Rien de prévu', en: 'Nothing planned' }, 'quiet'],
    ]);
  }
  if (query.certificate) {
    columns.push(
      [WORDS.certificate, ({ certificate }) => slotName(certificate!, language)],
      [
        WORDS.validUntil,
        ({ certificate }) => (certificate?.expiresOn ? format.date(certificate.expiresOn) : null),
      ],
    );
  }
  return columns;
}

export function exportWorkers(ctx: DeskContext): Promise<Content> {
  return exportList(
    ctx,
    MENU.workers.title,
    [...columnsFor(ctx), [WORDS.email, ({ email }) => email]],
    findWorkers,
  );
}

export async function workersPage(ctx: DeskContext): Promise<Content> {
  const { say, query } = ctx;
  const [page, branch, certificates] = await Promise.all([
    findWorkers(ctx, shownSlice(ctx)),
    branchField(ctx),
    knownCertificates(ctx),
  ]);
  const list = pagedTable(ctx, page, {
    columns: columnsFor(ctx),
    actions: (worker) =>
      html`<label class="row">
        <input type="checkbox" name="worker" value="${worker.workerRef}" />
        ${say({ fr: 'Choisir', en: 'Choose' })} <span class="unseen">${fullName(worker)}</span>
      </label>`,
    empty: {
      fr: 'Personne ne correspond. Élargissez la recherche, ou importez vos intérimaires depuis « Fichiers ».',
      en: 'Nobody matches. Widen the search, or import your workers under “Files”.',
    },
  });
  const propose = html`<button class="primary">
    ${say({ fr: 'Proposer une mission aux personnes choisies', en: 'Propose a job to those chosen' })}
  </button>`;

  return deskPage(ctx, {
    under: 'workers',
    tools: tools(ctx),
    body: [
      filters(ctx, [
        { name: 'q', label: { fr: 'Nom ou matricule', en: 'Name or staff number' } },
        { name: 'day', type: 'date', label: { fr: 'Libre le', en: 'Free on' } },
        {
          name: 'certificate',
          label: WORDS.certificate,
          suggestions: certificates.slice(0, MAX_SUGGESTED).map(({ name }) => name),
        },
        branch,
      ]),
      query.day
        ? hint(ctx, {
            fr: 'Libre : ni mission, ni absence demandée ou acceptée, ni indisponibilité ce jour-là.',
            en: 'Free: no assignment, no leave requested or approved, and not marked unavailable that day.',
          })
        : null,
      html`<form class="stack" action="/desk/new-proposal">
        ${hiddenFields({ day: query.day })} ${list} ${page.items.length > 0 ? row(propose) : null}
      </form>`,
    ],
  });
}

function tools(ctx: DeskContext): Markup {
  return [
    exportButton(ctx, '/desk/workers.xlsx'),
    action(ctx, {
      to: '/desk/invitations',
      label: { fr: 'Inviter tout le monde', en: 'Invite everyone' },
      explain: {
        fr: 'Un e-mail part à chaque intérimaire qui a une adresse, pas de compte relié, et n’a jamais été invité.',
        en: 'An e-mail goes to each worker who has an address and no linked account, and was never invited.',
      },
    }),
    actsAs(ctx.staff, 'payroll')
      ? linkButton(ctx, '/desk/new-worker', WORDS.newWorker, 'primary')
      : null,
  ];
}
