import type { DocumentType } from '@shared/hiring/documents/document';
import type { StaffRole } from '@shared/identity/staff/role';

/**
 * The lowest role that opens a document and decides on it. A recruiter needs what shows who someone
 * is, that they may work, and what they may do. Of the others, the status and the date are enough.
 */
export const DOCUMENT_ROLES: Record<DocumentType, Exclude<StaffRole, 'admin'>> = {
  identity: 'recruiter',
  residencePermit: 'recruiter',
  drivingLicence: 'recruiter',
  certificate: 'recruiter',
  address: 'payroll',
  bank: 'payroll',
  // It bears the social security number.
  healthCard: 'payroll',
  // The doctor may have written restrictions on it.
  medicalCheck: 'payroll',
};
