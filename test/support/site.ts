import { prepareSite } from '../../dev/site';

/** Its database is a copy of the run's, which is migrated already. */
export const createSite = () =>
  prepareSite({ template: process.env.TEST_TEMPLATE, dataKey: process.env.TEST_DATA_KEY });
