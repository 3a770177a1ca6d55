import type { Language } from '../../language';
import { CV_LISTS, type CvContent } from '../cvs/content';

export interface CvLine {
  style: 'title' | 'subtitle' | 'label' | 'heading' | 'strong' | 'note' | 'body';
  text: string;
  /** At its right: a job's dates. */
  aside?: string;
}

const HEADINGS = {
  jobs: { fr: 'Expérience', en: 'Experience' },
  certificates: { fr: 'Habilitations et permis', en: 'Certificates and licences' },
  education: { fr: 'Formation', en: 'Education' },
  skills: { fr: 'Compétences et langues', en: 'Skills and languages' },
};

/** A dash that touches a figure is a minus sign, as in "-25 °C". */
const TYPED_BULLET = /^\s*([•*]|[-–](?!\d))/;

/** A CV from top to bottom, for its PDF and for its preview on the phone. */
export function linesOf(content: CvContent, language: Language): CvLine[] {
  const { name, headline, city, phone, email, jobs } = content;

  function section(part: keyof typeof HEADINGS, lines: CvLine[]): CvLine[] {
    return lines.length > 0 ? [{ style: 'heading', text: HEADINGS[part][language] }, ...lines] : [];
  }

  return [
    { style: 'title', text: name },
    { style: 'subtitle', text: headline },
    { style: 'label', text: [city, phone, email].filter(Boolean).join(' · ') },
    ...section('jobs', jobs.flatMap(jobLines)),
    ...CV_LISTS.flatMap((part) => section(part, bullets(content[part]))),
  ];
}

function jobLines({ title, employer, dates, tasks }: CvContent['jobs'][number]): CvLine[] {
  const where: CvLine[] = employer ? [{ style: 'note', text: employer }] : [];
  return [{ style: 'strong', text: title, aside: dates }, ...where, ...bullets(tasks)];
}

export function bullets(list: string): CvLine[] {
  return list
    .split('\n')
    .map((entry) => entry.replace(TYPED_BULLET, '').trim())
    .filter(Boolean)
    .map((entry) => ({ style: 'body', text: `• ${entry}` }));
}
