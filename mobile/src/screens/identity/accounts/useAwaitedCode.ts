import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';
import { CODE_MINUTES } from '@shared/identity/codes/code';
import { MINUTE_MS } from '@shared/time';
import { personalStore } from '../../../data/storage';

const awaitedCodeSchema = z.object({
  purpose: z.string(),
  email: z.string(),
  /** By the phone's own clock, which may be far from the server's. */
  expiresAtMs: z.number(),
  /** Sent with each try, so that the server knows a retry after a lost answer. */
  idempotencyKey: z.string(),
});
export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

const useStore = personalStore('awaitedCodes', z.object({ codes: z.array(awaitedCodeSchema) }), {
  codes: [],
});

interface Awaiting {
  awaited: AwaitedCode | undefined;
  remember(email: string): void;
  forget(): void;
}

/**
 * That a code was mailed, kept on the phone: the app may be killed while its user reads the mail,
 * and asking again would void the code that they have just read.
 */
export function useAwaitedCode(purpose: string): Awaiting {
  // One that expires under the user's eyes keeps its step, which offers to resend it.
  const [openedAtMs] = useState(() => Date.now());
  const isLive = ({ expiresAtMs }: AwaitedCode): boolean => expiresAtMs > openedAtMs;

  function replaceWith(next: AwaitedCode[]): void {
    useStore.setState(({ codes }) => ({
      codes: [...codes.filter((code) => code.purpose !== purpose && isLive(code)), ...next],
    }));
  }

  return {
    awaited: useStore(({ codes }) =>
      codes.find((code) => code.purpose === purpose && isLive(code)),
    ),
    remember(email) {
      const expiresAtMs = Date.now() + CODE_MINUTES * MINUTE_MS;
      replaceWith([{ purpose, email, expiresAtMs, idempotencyKey: randomUUID() }]);
    },
    forget: () => replaceWith([]),
  };
}
