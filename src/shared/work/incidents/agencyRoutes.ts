import { decisionRoutes } from '../../api/agencyRoutes';
import { incidentSchema } from './incident';

export const agencyIncidentRoutes = decisionRoutes('incidents', ['seen'], incidentSchema);
