import type { Alert } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { seenRecord, useRead, type Read } from '../../../hooks';

export function useAlert(id: string): Read<Alert> {
  return useRead(alertRoutes.read, { params: { id } }, { seed: seenRecord(alertRoutes.list, id) });
}
