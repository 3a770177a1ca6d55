import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import type { Importer } from './importer';
import type { Question } from './questions';
import type { ImportReport } from './report';

/** The labels that the command and the desk share. */
export const REPORT_LABELS = {
  ignoredColumns: { fr: 'Colonnes ignorées', en: 'Ignored columns' },
  ignoredSheets: { fr: 'Feuilles ignorées', en: 'Ignored sheets' },
  totalRows: { fr: 'Lignes de total, non importées', en: 'Total rows, not imported' },
  answers: { fr: 'Réponses suivies', en: 'Answers followed' },
};

const WORDS = {
  fr: {
    colon: ' : ',
    row: 'Ligne',
    toCheck: 'À vérifier, ligne',
    created: 'créé(s)',
    updated: 'modifié(s)',
    unchanged: 'inchangé(s)',
    withdrawn: 'retiré(s)',
    rejected: 'rejeté(s)',
    answer:
      'Rien n’a été importé. Relancez avec une réponse à chaque question : l’import les retiendra pour les fichiers qui ont ces en-têtes.',
  },
  en: {
    colon: ': ',
    row: 'Row',
    toCheck: 'To check, row',
    created: 'created',
    updated: 'updated',
    unchanged: 'unchanged',
    withdrawn: 'withdrawn',
    rejected: 'rejected',
    answer:
      'Nothing was imported. Run it again with an answer to each question: the import remembers them for files with these headers.',
  },
};

/** A report as the command prints it. */
export function describeReport(
  importer: Importer,
  report: ImportReport,
  language: Language,
): string {
  const words = WORDS[language];
  if (report.questions)
    return [...report.questions.map(describeQuestion), words.answer].join('\n\n');

  const format = formatFor(language);
  const line = (label: string, items: unknown[] = []): string[] =>
    items.length > 0 ? [label + words.colon + items.join(', ')] : [];
  const counts = { ...report, rejected: report.rejected.length + (report.unlisted ?? 0) };
  const unit = report.byPage ? 'Page' : words.row;
  return [
    ...report.rejected.flatMap(({ row, reason }) => line(`${unit} ${row}`, [reason])),
    ...(report.warnings ?? []).flatMap(({ row, message }) =>
      line(`${words.toCheck} ${row}`, [message]),
    ),
    ...line(REPORT_LABELS.ignoredColumns[language], report.ignoredColumns),
    ...line(REPORT_LABELS.ignoredSheets[language], report.ignoredSheets),
    ...line(REPORT_LABELS.totalRows[language], report.totalRows),
    ...line(
      REPORT_LABELS.answers[language],
      Object.entries(report.answers ?? {}).map((answer) => answer.join('=')),
    ),
    (['created', 'updated', 'unchanged', 'withdrawn', 'rejected'] as const)
      .flatMap((what) =>
        counts[what] === undefined ? [] : `${format.number(counts[what])} ${words[what]}`,
      )
      .join(', '),
    ...totalsOf(importer, report, language).flatMap(({ label, figure }) =>
      line(`Total ${label}`, [figure]),
    ),
  ].join('\n');
}

/** The control totals, named and worded. */
export function totalsOf(
  { kinds }: Importer,
  { totals = {} }: ImportReport,
  language: Language,
): { label: string; figure: string }[] {
  const format = formatFor(language);
  const declared = new Map(kinds.flatMap((kind) => Object.entries(kind.totals ?? {})));
  return Object.entries(totals).map(([name, total]) => ({
    label: declared.get(name)!.label[language],
    figure: name.endsWith('Cents') ? format.exactMoney(total) : format.duration(total),
  }));
}

function describeQuestion({ id, text, choices }: Question<string>): string {
  // The id may come from the file, and the line will be pasted in a shell.
  const quoted = (value: string): string => `'${`${id}=${value}`.replaceAll("'", `'\\''`)}'`;
  return [
    text,
    ...choices.map((choice) => `  --answer ${quoted(choice.value)}  ${choice.text}`),
  ].join('\n');
}
