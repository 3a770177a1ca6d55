import { useEffect, type ReactNode } from 'react';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { workerRoutes } from '@shared/work/workers/routes';
import { useProfile } from '../../../data/session';
import { useRead } from '../../../hooks';
import { keepAssignment } from './keepAssignment';

/** Keeps the assignments to come on the phone, so that each opens at a gate with no signal. */
export function FetchAhead(): ReactNode {
  const workerRef = useProfile()?.workerRef;
  return workerRef ? <WorkerReads key={workerRef} /> : null;
}

function WorkerReads(): ReactNode {
  const { data } = useRead(assignmentRoutes.list, { query: { when: 'ahead' } });
  useRead(workerRoutes.branch, {});
  useEffect(() => data?.items.forEach(keepAssignment), [data]);
  return null;
}
