import { z } from 'zod';
import { emailField, line, phoneField, text } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { cvSchema } from '../cvs/cv';

export const MAX_JOBS = 10;

const jobSchema = z.object({
  title: line(),
  employer: text(200).default(''),
  /** As the person would say it: "2021 – 2023", "été 2024". */
  dates: text(60).default(''),
  tasks: text(500).default(''),
});

export const cvContentSchema = z.object({
  name: line(),
  email: emailField,
  phone: phoneField.nullable().default(null),
  city: text(200).default(''),
  headline: line(),
  jobs: z.array(jobSchema).max(MAX_JOBS).default([]),
  /** These three hold one entry on each line. */
  certificates: text(1500).default(''),
  education: text(1000).default(''),
  skills: text(1000).default(''),
});
export type CvContent = z.infer<typeof cvContentSchema>;

export const cvBuilderRoutes = defineRoutes({
  draft: {
    method: 'GET',
    path: '/v1/cv-builder',
    access: 'account',
    summary: 'Draft a CV from my profile, my certificates and my past assignments',
    output: cvContentSchema.extend({ name: z.string(), headline: z.string() }),
  },
  build: {
    method: 'POST',
    path: '/v1/cv-builder',
    access: 'account',
    summary: 'Write a CV as a PDF, and add it to my CVs',
    body: cvContentSchema,
    output: cvSchema,
  },
});
