import { eq } from 'drizzle-orm';
import { dayField, emailField } from '@shared/api/fields';
import { formatFor } from '@shared/format';
import { accountRefusals } from '@shared/identity/accounts/refusals';
import type { Translated } from '@shared/language';
import { revokeAllTokens } from '../../identity/accounts/signOut';
import {
  ASKED_BY_AGENCY,
  cancelChangeAskedElsewhere,
  startWaitingChange,
} from '../../identity/accounts/waitingChange';
import { belongsTo } from '../../identity/files/transfers';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import { found } from '../../platform/db/rows';
import type { Content } from '../../platform/http/endpoint';
import { deleteAccount } from '../../privacy/deletion';
import { exportAccount } from '../../privacy/export';
import { logAct } from '../kit/log';
import { personPath, type DeskContext, type Person, type Redirect } from '../kit/route';
import { valueIn } from '../kit/typed';

export async function namedAccount({ db, params }: DeskContext): Promise<ProfileRow & Person> {
  const profile = found(await db.select().from(profiles).where(eq(profiles.id, params.id!)));
  return { ...profile, profileId: profile.id };
}

export async function signOutEverywhere(ctx: DeskContext): Promise<Redirect> {
  const profile = await namedAccount(ctx);
  await revokeAllTokens({ ...ctx, profile });
  await cancelChangeAskedElsewhere({ ...ctx, profile, tokenHash: ASKED_BY_AGENCY });
  await logAct(
    ctx,
    { fr: 'A déconnecté tous ses appareils', en: 'Signed them out everywhere' },
    profile,
  );
  return {
    to: personPath(profile),
    notice: { fr: 'Tous ses appareils sont déconnectés.', en: 'All their devices are signed out.' },
  };
}

export async function changeAccountAddress(ctx: DeskContext): Promise<Redirect> {
  const profile = await namedAccount(ctx);
  const email = valueIn(ctx.typed, 'email', emailField);
  if (email === profile.email) throw accountRefusals.email_unchanged();
  await startWaitingChange(ctx, profile, { email, askedBy: ASKED_BY_AGENCY });
  await logAct(
    ctx,
    {
      fr: 'A demandé le changement d’adresse du compte',
      en: 'Asked for the account’s address to change',
    },
    profile,
  );
  return {
    to: personPath(profile),
    notice: { fr: 'Le changement est programmé.', en: 'The change is scheduled.' },
  };
}

export async function exportOnRequest(ctx: DeskContext): Promise<Content> {
  const profile = await namedAccount(ctx);
  await logAct(
    ctx,
    onWrittenRequest(ctx, { fr: 'A exporté le compte', en: 'Exported the account' }),
    profile,
  );
  return exportAccount(
    { ...ctx, profile, tokenHash: ASKED_BY_AGENCY },
    ctx.domains,
    belongsTo(profile),
  );
}

export async function eraseOnRequest(ctx: DeskContext): Promise<Redirect> {
  const profile = await namedAccount(ctx);
  const what = onWrittenRequest(ctx, { fr: 'A effacé un compte', en: 'Erased an account' });
  await deleteAccount(ctx, profile);
  await logAct(ctx, what, { workerRef: profile.workerRef });
  return {
    to: '/desk/accounts',
    notice: { fr: 'Le compte est effacé.', en: 'The account has been erased.' },
  };
}

function onWrittenRequest({ typed }: DeskContext, what: Translated): Translated {
  const day = valueIn(typed, 'requestedOn', dayField);
  return {
    fr: `${what.fr}, sur demande écrite du ${formatFor('fr').date(day)}`,
    en: `${what.en}, on a written request of ${formatFor('en').date(day)}`,
  };
}
