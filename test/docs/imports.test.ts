import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { OWN_COLUMNS } from '@server/hiring/postings/ownColumns';
import { allowanceImport } from '@server/pay/allowances/import';
import { salaryImport } from '@server/pay/payroll/import';
import { movementImport } from '@server/pay/savings/import';
import { statementImport } from '@server/pay/statements/import';
import { payslipImport } from '@server/work/vault/payslipImport';
import { workerImport } from '@server/work/workers/import';

const page = await readFile('docs/imports.md', 'utf8');

test.each(
  Object.entries({
    offers: OWN_COLUMNS,
    workers: workerImport.columns,
    statements: statementImport.columns,
    salaries: salaryImport.columns,
    payslips: payslipImport({}).columns,
    allowances: allowanceImport.columns,
    savings: movementImport.columns,
  }),
)('the page lists the columns of %s, with their other headers', (command, columns) => {
  const [table = ''] = page.split(`### \`${command}\`\n\n`)[1]!.split('\n\n');
  const rows = table.split('\n').slice(2);
  expect(rows.map((row) => row.split(/ *\| */).slice(1, 3))).toEqual(
    Object.entries(columns).map(([name, { required, aliases }]) => [
      required ? `**\`${name}\`**` : `\`${name}\``,
      aliases.join(', '),
    ]),
  );
});
