import { homeRoutes } from '@shared/home/routes';
import type { Domain } from '../identity/access/domain';
import { serve } from '../identity/access/serve';
import { readHome } from './home';

export const homeDomain: Domain = { endpoints: [serve(homeRoutes.read, readHome)] };
