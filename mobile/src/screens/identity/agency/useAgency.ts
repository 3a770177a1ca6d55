import { NO_AGENCY_DETAILS, type AgencyDetails } from '@shared/identity/accounts/agencyDetails';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { useRead } from '../../../hooks';

/** The app reads these at each start, so they are at hand with no signal and no account. */
export function useAgency(): AgencyDetails {
  return useRead(accountRoutes.serverSettings, {}).data?.agency ?? NO_AGENCY_DETAILS;
}
