import { z } from 'zod';
import { emailField, idParams, line, phoneField, text } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { cvContentSchema } from '../cvs/content';
import { cvSchema } from '../cvs/cv';

export const MAX_JOBS = 10;

const jobSchema = z.object({
  title: line(),
  employer: text(200).default(''),
  dates: text(60).default(''),
  tasks: text(500).default(''),
});

/** The rules that a `CvContent` must meet to become a PDF. */
export const cvInputSchema = z.object({
  name: line(),
  email: emailField,
  phone: phoneField.nullable().default(null),
  city: text(200).default(''),
  headline: line(),
  jobs: z.array(jobSchema).max(MAX_JOBS).default([]),
  certificates: text(1500).default(''),
  education: text(1000).default(''),
  skills: text(1000).default(''),
});

export const cvBuilderRoutes = defineRoutes({
  draft: {
    method: 'GET',
    path: '/v1/cv-builder',
    access: 'account',
    summary: 'Draft a CV from my profile, my certificates and my past assignments',
    output: cvContentSchema,
  },
  build: {
    method: 'POST',
    path: '/v1/cv-builder',
    access: 'account',
    summary: 'Write a CV as a PDF, and add it to my CVs as the default',
    body: cvInputSchema,
    output: cvSchema,
  },
  rewrite: {
    method: 'PUT',
    path: '/v1/cvs/:id/content',
    access: 'account',
    summary: 'Write one of my CVs again. Applications already sent keep its earlier file',
    params: idParams,
    body: cvInputSchema,
    output: cvSchema,
  },
});
