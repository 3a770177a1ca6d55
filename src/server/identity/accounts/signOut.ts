import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Bearer } from '../access/tokens';
import { signal } from '../live/signal';
import { tokens } from '../profiles/tables';

export async function revokeToken(ctx: Context & Bearer): Promise<void> {
  await ctx.db.delete(tokens).where(eq(tokens.tokenHash, ctx.tokenHash));
  await signal(ctx, { profileId: ctx.profile.id }, 'revoked');
}

export async function revokeAllTokens(ctx: Context & Pick<Bearer, 'profile'>): Promise<void> {
  await ctx.db.delete(tokens).where(eq(tokens.profileId, ctx.profile.id));
  await signal(ctx, { profileId: ctx.profile.id }, 'revoked');
}
