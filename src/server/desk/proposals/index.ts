import { closeCall, readCall } from '../../work/proposals/calls';
import { logAct } from '../kit/log';
import type { DeskContext, Redirect, StaffRoute } from '../kit/route';
import { WORDS } from '../kit/words';
import { callPage, callPath, callsPage, exportCalls } from './callPages';
import { newCallPage, sendNewCall } from './newCall';

async function close(ctx: DeskContext): Promise<Redirect> {
  const { ref } = await readCall(ctx, ctx.params.ref!);
  await closeCall(ctx, ref);
  await logAct(ctx, { fr: `A fermé la proposition ${ref}`, en: `Closed proposal ${ref}` });
  return { to: callPath({ ref }), notice: WORDS.saved };
}

const role = 'recruiter';

export const proposalRoutes: StaffRoute[] = [
  { method: 'GET', path: '/desk/proposals', role, handle: callsPage },
  { method: 'GET', path: '/desk/proposals.xlsx', role, handle: exportCalls },
  { method: 'GET', path: '/desk/new-proposal', role, handle: newCallPage },
  { method: 'POST', path: '/desk/new-proposal', role, handle: sendNewCall, formPage: newCallPage },
  { method: 'GET', path: '/desk/proposals/:ref', role, handle: callPage },
  { method: 'POST', path: '/desk/proposals/:ref/closing', role, handle: close },
];
