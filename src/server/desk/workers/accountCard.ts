import { EMAIL_CHANGE_HOURS } from '@shared/identity/accounts/emailChange';
import { fullName } from '@shared/identity/accounts/profile';
import { actsAs } from '@shared/identity/staff/role';
import { waitingChangeOf } from '../../identity/accounts/waitingChange';
import type { ProfileRow } from '../../identity/profiles/tables';
import type { Field } from '../../platform/pages/field';
import { action } from '../kit/forms';
import { card, dateAndTime, factRow, heading, note, row, type Markup } from '../kit/parts';
import { path, type DeskContext } from '../kit/route';
import { WORDS } from '../kit/words';

const WRITTEN_REQUEST: Field = {
  name: 'requestedOn',
  type: 'date',
  label: { fr: 'Date de sa demande écrite', en: 'Date of their written request' },
  required: true,
};

export async function accountCard(ctx: DeskContext, account: ProfileRow): Promise<Markup> {
  const waiting = await waitingChangeOf(ctx, account.id);
  const change = waiting && {
    fr: `Son adresse deviendra ${waiting.email} le ${dateAndTime(ctx, waiting.dueAt)}.`,
    en: `Its address will become ${waiting.email} on ${dateAndTime(ctx, waiting.dueAt)}.`,
  };
  return card(
    heading(ctx, WORDS.appAccount),
    factRow(ctx, [
      [WORDS.name, fullName(account)],
      [{ fr: 'Adresse de connexion', en: 'Sign-in address' }, account.email],
      [WORDS.phone, account.phone],
      [{ fr: 'Dernière visite', en: 'Last visit' }, ctx.format.date(account.lastSeenAt)],
    ]),
    change && note(ctx.say(change), 'wait'),
    row(
      action(ctx, {
        to: path`/desk/accounts/${account.id}/sign-out`,
        label: { fr: 'Déconnecter partout', en: 'Sign out everywhere' },
        explain: {
          fr: 'Pour un téléphone perdu ou volé. Chaque appareil efface ses données Jalon dès qu’il a du réseau. La personne se reconnecte avec un code.',
          en: 'For a lost or stolen phone. Each device wipes its Jalon data as soon as it has a signal. The person signs in again with a code.',
        },
      }),
      actsAs(ctx.staff, 'admin') ? adminActions(ctx, account) : null,
    ),
  );
}

function adminActions(ctx: DeskContext, { id, workerRef }: ProfileRow): Markup {
  const unlink = workerRef
    ? action(ctx, {
        to: path`/desk/workers/${workerRef}/unlink`,
        label: { fr: 'Détacher', en: 'Unlink' },
        explain: {
          fr: 'Ce compte perd tout de suite l’accès aux missions, aux contrats et à la paie de ce dossier.',
          en: 'This account at once loses access to this record’s assignments, contracts and pay.',
        },
      })
    : null;
  return [
    action(ctx, {
      to: path`/desk/accounts/${id}/email`,
      label: { fr: 'Changer l’adresse de connexion', en: 'Change the sign-in address' },
      explain: {
        fr: `Vérifiez d’abord son identité. Le changement a lieu dans ${EMAIL_CHANGE_HOURS} heures. L’adresse actuelle est prévenue, et peut l’annuler.`,
        en: `Check their identity first. The change is made in ${EMAIL_CHANGE_HOURS} hours. The current address is warned, and can cancel it.`,
      },
      fields: [
        {
          name: 'email',
          type: 'email',
          label: { fr: 'Nouvelle adresse', en: 'New address' },
          required: true,
        },
      ],
    }),
    unlink,
    action(ctx, {
      to: path`/desk/accounts/${id}/export`,
      label: { fr: 'Exporter', en: 'Export' },
      explain: {
        fr: 'Une archive de toutes ses données et de tous ses fichiers, à ne remettre qu’à cette personne.',
        en: 'An archive of all their data and files, to be handed to that person alone.',
      },
      fields: [WRITTEN_REQUEST],
    }),
    action(ctx, {
      to: path`/desk/accounts/${id}/erasure`,
      label: { fr: 'Effacer le compte', en: 'Erase the account' },
      look: 'danger',
      explain: {
        fr: 'Son profil, ses CV, ses documents, ses alertes et ses candidatures sont effacés pour de bon. Les contrats et la paie restent à l’agence.',
        en: 'Their profile, CVs, documents, alerts and applications are erased for good. Contracts and pay stay with the agency.',
      },
      fields: [WRITTEN_REQUEST],
    }),
  ];
}
