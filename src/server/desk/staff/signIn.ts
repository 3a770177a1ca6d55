import { z } from 'zod';
import { emailField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { CODE_MINUTES, codeField } from '@shared/identity/codes/code';
import { requestStaffCode, signInStaff, signOutStaff } from '../../identity/staff/signIn';
import type { Content } from '../../platform/http/endpoint';
import type { Field } from '../../platform/pages/field';
import { action, form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { card, hint, linkButton, row } from '../kit/parts';
import type { DeskRoute, Redirect, Visit } from '../kit/route';
import { WORDS } from '../kit/words';

export const SIGN_IN_PATH = '/desk/sign-in';
const CODE_PATH = '/desk/sign-in/code';
const TITLE = { fr: 'Connexion au bureau', en: 'Sign in to the desk' };

const addressSchema = z.object({ email: emailField });
const proofSchema = addressSchema.extend({ code: codeField });

const EMAIL: Field = {
  name: 'email',
  type: 'email',
  label: WORDS.email,
  autocomplete: 'email',
  required: true,
};
const CODE: Field = {
  name: 'code',
  label: { fr: 'Code à 6 chiffres', en: '6-digit code' },
  autocomplete: 'one-time-code',
  required: true,
};

export function addressPage(ctx: Visit): Content {
  const intro = hint(ctx, {
    fr: 'Réservé à l’équipe de l’agence. Vous recevrez un code par e-mail.',
    en: 'For the agency’s staff. You will get a code by e-mail.',
  });
  const label = { fr: 'Recevoir un code', en: 'Send me a code' };
  return deskPage(ctx, {
    under: 'queue',
    title: TITLE,
    body: card(form(ctx, { to: SIGN_IN_PATH, intro, fields: [EMAIL], label }, true)),
  });
}

function codePage(ctx: Visit): Content {
  const { email = '' } = ctx.typed;
  const intro = hint(ctx, {
    fr: `Si ${email} fait partie de l’équipe, un code vient d’y être envoyé. Il est valable ${CODE_MINUTES} minutes.`,
    en: `If ${email} is on the staff, a code has just been sent there. It is valid for ${CODE_MINUTES} minutes.`,
  });
  const hidden = { email };
  return deskPage(ctx, {
    under: 'queue',
    title: TITLE,
    body: [
      card(
        form(
          ctx,
          {
            to: CODE_PATH,
            intro,
            hidden,
            fields: [CODE],
            label: { fr: 'Se connecter', en: 'Sign in' },
          },
          true,
        ),
      ),
      row(
        action(ctx, {
          to: SIGN_IN_PATH,
          hidden,
          label: { fr: 'Renvoyer un code', en: 'Send a new code' },
        }),
        linkButton(ctx, SIGN_IN_PATH, { fr: 'Changer d’adresse', en: 'Use another address' }),
      ),
    ],
  });
}

async function askForCode(ctx: Visit): Promise<Content> {
  await requestStaffCode(ctx, parseOrRefuse(addressSchema, ctx.typed).email);
  return codePage(ctx);
}

async function signIn(ctx: Visit): Promise<Redirect> {
  const { email, code } = parseOrRefuse(proofSchema, ctx.typed);
  return { to: '/desk', token: await signInStaff(ctx, email, code) };
}

async function signOut(ctx: Visit): Promise<Redirect> {
  await signOutStaff(ctx, ctx.token);
  return { to: SIGN_IN_PATH, token: null };
}

export const signInRoutes: DeskRoute[] = [
  {
    method: 'GET',
    path: SIGN_IN_PATH,
    role: 'anyone',
    handle: (ctx) => (ctx.staff ? { to: '/desk' } : addressPage(ctx)),
  },
  { method: 'POST', path: SIGN_IN_PATH, role: 'anyone', handle: askForCode, formPage: addressPage },
  { method: 'POST', path: CODE_PATH, role: 'anyone', handle: signIn, formPage: codePage },
  { method: 'POST', path: '/desk/sign-out', role: 'recruiter', handle: signOut },
];
