import { z } from 'zod';

/** What a CV that is written in the app says. It sets no rule, since a draft may be half typed. */
export const cvContentSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  city: z.string(),
  headline: z.string(),
  jobs: z.array(
    z.object({
      title: z.string(),
      employer: z.string(),
      /** As the person would say it: "2021 – 2023", "été 2024". */
      dates: z.string(),
      tasks: z.string(),
    }),
  ),
  /** These three, and a job's tasks, hold one entry on each line. */
  certificates: z.string(),
  education: z.string(),
  skills: z.string(),
});
export type CvContent = z.infer<typeof cvContentSchema>;

export const CV_LISTS = ['certificates', 'education', 'skills'] as const;
