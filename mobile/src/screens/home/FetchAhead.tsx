import type { ReactNode } from 'react';
import { homeRoutes } from '@shared/home/routes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { workerRoutes } from '@shared/work/workers/routes';
import { useProfile } from '../../data/session';
import { useRead } from '../../hooks';

/** Whatever screen is in view, keeps the home and the assignments to come ready for a gate with no signal. */
export function FetchAhead(): ReactNode {
  const workerRef = useProfile()?.workerRef;
  return workerRef ? <WorkerReads key={workerRef} /> : null;
}

function WorkerReads(): ReactNode {
  useRead(assignmentRoutes.list, { query: { when: 'ahead' } });
  useRead(availabilityRoutes.calendar, {});
  useRead(homeRoutes.read, {});
  useRead(workerRoutes.branch, {});
  return null;
}
