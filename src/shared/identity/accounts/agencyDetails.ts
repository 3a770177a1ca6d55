import { z } from 'zod';

/** How anyone reaches the agency. Each is null until the operator sets it. */
export const agencyDetailsSchema = z.object({
  name: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});
export type AgencyDetails = z.infer<typeof agencyDetailsSchema>;

export const NO_AGENCY_DETAILS: AgencyDetails = { name: null, phone: null, address: null };
