/** What a notification is about. The user has one toggle for each. */
export const TOPICS = [
  'alerts',
  'applications',
  'documents',
  'messages',
  'assignments',
  'contracts',
  'pay',
] as const;
export type Topic = (typeof TOPICS)[number];
