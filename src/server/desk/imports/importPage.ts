import type { Importer } from '../../platform/imports';
import { acceptedIn } from '../../platform/imports/report';
import type { Field, Words } from '../../platform/pages/field';
import { form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { card, heading, hint, linkButton, note, type Markup } from '../kit/parts';
import type { DeskContext, Outcome } from '../kit/route';
import { progressCard } from './progressCard';
import { remarksSection, reportFigures } from './reportView';
import { importersIn, mayImport } from './running';
import { hasStalled, importPath, isPdf, ownImport, settableOptions } from './steps';
import type { ImportRow } from './tables';

const NOTHING_YET = {
  fr: 'Rien n’est importé tant que vous n’avez pas confirmé.',
  en: 'Nothing is imported until you confirm.',
};
const ASK_AGAIN: Field = {
  name: 'askAgain',
  type: 'checkbox',
  label: {
    fr: 'Oublier les réponses suivies, et reposer les questions',
    en: 'Forget the answers followed, and ask the questions again',
  },
};
const INPUT_TYPES = { month: 'month', name: undefined, path: undefined } as const;

export function importerField({ domains, staff }: DeskContext, value: string | null = null): Field {
  const open = importersIn(domains).filter((importer) => mayImport(staff, importer));
  return {
    name: 'importer',
    label: { fr: 'Ce que contient le fichier', en: 'What the file holds' },
    options: [
      ['', { fr: 'Laisser Jalon le reconnaître', en: 'Let Jalon work it out' }],
      ...open.map(({ name, title }): [string, Words] => [name, title]),
    ],
    value,
  };
}

export async function importPage(ctx: DeskContext): Promise<Outcome> {
  const { dropped, importer } = await ownImport(ctx);
  const isRunning =
    (dropped.stage === 'trying' || dropped.stage === 'importing') && !hasStalled(dropped, ctx);
  const content = deskPage(ctx, {
    under: 'imports',
    title: dropped.fileName,
    tools: linkButton(ctx, '/desk/imports', {
      fr: 'Déposer un autre fichier',
      en: 'Drop another file',
    }),
    body: isRunning
      ? progressCard(ctx, dropped, importer)
      : [
          importer && reportCard(ctx, dropped, importer),
          remarksSection(ctx, dropped),
          dropped.stage === 'imported' ? null : settingsCard(ctx, dropped, importer),
        ],
  });
  return isRunning && !ctx.refusal ? { watched: content } : content;
}

function reportCard(ctx: DeskContext, dropped: ImportRow, importer: Importer): Markup {
  const { report, stage, run } = dropped;
  if (!report || report.questions) return null;
  const { fr, en } = importer.title;
  const figures = reportFigures(ctx, importer, report);
  if (stage === 'imported')
    return card(
      heading(ctx, { fr: `${fr} : import terminé`, en: `${en}: import finished` }),
      figures,
    );

  const confirmation = form(ctx, {
    to: `${importPath(dropped)}/confirmation`,
    hidden: { run: String(run) },
    label: { fr: 'Confirmer l’import', en: 'Confirm the import' },
    beside: hint(ctx, NOTHING_YET),
  });
  return card(
    heading(ctx, { fr: `${fr} : ce que ferait ce fichier`, en: `${en}: what this file would do` }),
    figures,
    acceptedIn(report) > 0
      ? confirmation
      : note(
          ctx.say({ fr: 'Il n’y a rien à importer.', en: 'There is nothing to import.' }),
          'wait',
        ),
  );
}

/** Why the file cannot be confirmed yet, if it cannot. */
function obstacle({ fault, stage, report, importer }: ImportRow): Words | null {
  if (fault) return fault;
  if (stage !== 'tried') {
    return {
      fr: 'Le travail n’avance plus. Rechargez la page dans un moment, ou relisez le fichier : rien ne sera compté deux fois.',
      en: 'The work is not moving. Reload this page in a moment, or read the file again: nothing will be counted twice.',
    };
  }
  if (!importer)
    return {
      fr: 'Jalon ne reconnaît pas ces colonnes. Dites ce que contient le fichier.',
      en: 'Jalon does not know these columns. Say what the file holds.',
    };
  if (!report) return { fr: 'Indiquez le mois de ce PDF.', en: 'Give the month of this PDF.' };
  if (!report.questions) return null;
  return {
    fr: 'Jalon a besoin de vos réponses. Il les retiendra pour les prochains fichiers qui ont ces colonnes.',
    en: 'Jalon needs your answers. It will remember them for later files with these columns.',
  };
}

function settingsCard(
  ctx: DeskContext,
  dropped: ImportRow,
  importer: Importer | undefined,
): Markup {
  const options = settableOptions(importer).map(({ name, value, text }): Field => ({
    name,
    label: text,
    type: value ? INPUT_TYPES[value] : 'checkbox',
    value: String(dropped.options[name] || ''),
    required: value === 'month' && isPdf(dropped.fileName),
  }));
  const questions = (dropped.report?.questions ?? []).map(({ text, choices }, index): Field => ({
    name: `answer${index}`,
    label: text,
    options: [['', '…'], ...choices.map((choice): [string, Words] => [choice.value, choice.text])],
    required: true,
  }));
  const followsAnswers = dropped.report?.answers && questions.length === 0;
  const why = obstacle(dropped);
  return card(
    heading(ctx, { fr: 'Comment lire ce fichier', en: 'How to read this file' }),
    why ? note(ctx.say(why), dropped.fault ? 'bad' : 'wait') : null,
    form(ctx, {
      to: importPath(dropped),
      hidden: { run: String(dropped.run) },
      fields: [
        importerField(ctx, dropped.importer),
        ...options,
        ...(followsAnswers ? [ASK_AGAIN] : questions),
      ],
      inOneColumn: true,
      label: { fr: 'Relire le fichier', en: 'Read the file again' },
      look: why ? 'primary' : 'plain',
    }),
  );
}
