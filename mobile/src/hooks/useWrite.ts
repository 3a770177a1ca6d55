import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Refusal } from '@shared/api/refusal';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { adoptAnswer } from '../data/answers';
import { asRefusal, isTransient } from '../data/api';
import { queryClient, refreshPersonalData } from '../data/cache';
import { sendWrite } from '../data/write';
import { confirmDone, showRefusal } from '../lib/feedback';

export interface Write<R extends Route> {
  /** Does nothing while the same write is in flight, so a double tap sends once. */
  send(input: RouteInput<R>): void;
  pending: boolean;
  /** What is in flight, for a switch that moves before the answer comes. */
  sending: RouteInput<R> | null;
  /** Why the last attempt failed. It is still here after leaving the screen and coming back. */
  refusal: Refusal | null;
}

interface WriteOptions<R extends Route> {
  /** The record that it acts on, where one route serves many. */
  about?: string;
  /** A key that the caller has stored, for a write whose retry may come after a restart. */
  idempotencyKey?: string;
  /** Confirmed with a toast and a haptic tap. */
  done?: string;
  /** Shows a refusal in place and returns true, as `form.showRefusal` does. The rest are toasts. */
  onRefusal?(refusal: Refusal): boolean;
  /** Stores what `adoptAnswer` cannot place. It runs even if the screen has gone. */
  onAnswer?(output: RouteOutput<R>): void | Promise<void>;
  /** Moves the screen on. It runs only if the screen is still there. */
  onSuccess?(output: RouteOutput<R>): void;
}

export function useWrite<R extends Route>(route: R, options: WriteOptions<R> = {}): Write<R> {
  const mutationKey = [route.method, route.path, options.about ?? null];
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (input: RouteInput<R>) => sendWrite(route, input, options.idempotencyKey),
    async onSuccess(output, input) {
      const present = mounted.current;
      adoptAnswer(route, input, output);
      await options.onAnswer?.(output);
      void refreshPersonalData();
      if (options.done) confirmDone(options.done);
      if (present) options.onSuccess?.(output);
    },
    onError(error) {
      const refusal = asRefusal(error);
      if (isTransient(refusal)) return showRefusal(refusal);
      // A refusal often means that the screen was out of date.
      void refreshPersonalData();
      if (!(mounted.current && options.onRefusal?.(refusal))) showRefusal(refusal);
    },
  });

  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  return {
    send: (input) => void (queryClient.isMutating({ mutationKey }) === 0 && mutate(input)),
    pending: latest?.status === 'pending',
    sending: latest?.status === 'pending' ? (latest.variables as RouteInput<R>) : null,
    refusal: latest?.error ? asRefusal(latest.error) : null,
  };
}
