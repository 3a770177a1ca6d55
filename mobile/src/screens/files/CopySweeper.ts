import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Route, RouteOutput } from '@shared/api/route';
import { applicationRoutes } from '@shared/applications/routes';
import { contractRoutes } from '@shared/contracts/routes';
import { cvRoutes } from '@shared/cvs/routes';
import { documentRoutes } from '@shared/documents/routes';
import { leaveRoutes } from '@shared/leave/routes';
import { keyOf, queryClient } from '../../data/cache';
import { useProfile } from '../../data/session';
import { useOnBackground } from '../../hooks';
import { useServices } from '../../services';

function answersOf<R extends Route>(route: R): RouteOutput<R>[] {
  return queryClient
    .getQueriesData<RouteOutput<R>>({ queryKey: keyOf(route) })
    .flatMap(([, answer]) => (answer ? [answer] : []));
}

/** The files that may be read with no signal. None is in the vault. */
function lastingKeys(): string[] {
  const uploads = [
    ...answersOf(cvRoutes.list).flatMap(({ items }) => items),
    ...answersOf(documentRoutes.list).flatMap(({ items }) => items),
    ...answersOf(applicationRoutes.read).map(({ cv }) => cv),
    ...answersOf(leaveRoutes.attachment),
  ];
  const toSign = answersOf(contractRoutes.read).filter(({ status }) => status === 'toSign');
  return [...uploads.map(({ storageKey }) => storageKey), ...toSign.map(({ pdfKey }) => pdfKey)];
}

/** Deletes the copies of the vault's files as it locks, and of those whose record has gone. */
export function CopySweeper(): null {
  const { files } = useServices();
  const restoring = useIsRestoring();
  const workerRef = useProfile()?.workerRef;

  function sweep(): void {
    if (!restoring) void files.clearCopies(lastingKeys());
  }

  useOnBackground(sweep);
  // On unlinking, and at the start, since the app may have been killed while the vault was open.
  const sweepNow = useEffectEvent(sweep);
  useEffect(() => sweepNow(), [restoring, workerRef]);
  return null;
}
