import { expect, onTestFinished, test, vi } from 'vitest';
import { minimumWageOn } from '@shared/work/wages/minimumWage';
import { serverForSuite } from '../../../../test/support/suite';
import { agencyProgram } from '../../cli/program';
import { isPublicHoliday } from './holidays';
import { readMinimumWages, setMinimumWage } from './minimumWages';

const server = await serverForSuite();

test.each([
  ['69', '2026-04-06', true],
  ['69', '2026-05-31', false],
  [null, '2026-12-26', false],
  ['57', '2026-12-26', true],
  ['67', '2026-04-03', true],
  ['971', '2026-05-27', true],
  ['972', '2026-05-27', false],
  ['972', '2026-05-22', true],
  ['973', '2026-06-10', true],
  ['974', '2026-12-20', true],
  ['974', '2026-07-14', true],
  ['976', '2026-04-27', true],
])('in department %s, %s is a public holiday: %s', (department, day, is) => {
  expect(isPublicHoliday(department, day)).toBe(is);
});

test('the operator adds a minimum wage, and corrects a bundled one', async () => {
  await setMinimumWage(server, { zone: 'france', from: '2027-01-01', hourlyRateCents: 1260 });
  await setMinimumWage(server, { zone: 'france', from: '2027-01-01', hourlyRateCents: 1270 });
  await setMinimumWage(server, { zone: 'france', from: '2026-12-01', hourlyRateCents: 1231 });
  const wages = await readMinimumWages(server);
  const on = (day: string, work = {}) =>
    minimumWageOn(wages, day, { contractType: 'INTERIM', ...work });
  expect(['2026-05-31', '2026-12-31', '2027-01-01'].map((day) => on(day))).toEqual([
    1202, 1231, 1270,
  ]);
  expect(on('2026-07-01', { department: '976' })).toBe(956);
  expect(on('2026-07-01', { contractType: 'APPRENTISSAGE' })).toBe(0);
});

test('the command sets a figure and lists it, and refuses a slipped comma or a bad day', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const minimumWage = (...args: string[]) =>
    agencyProgram((work) => work(server.ctx())).parseAsync(['minimum-wage', ...args], {
      from: 'user',
    });

  await minimumWage('set', '12.85', '--from', '2027-06-01');
  await minimumWage('set', '9,90', '--from', '2027-06-01', '--mayotte');
  await expect(minimumWage('set', '128.5', '--from', '2027-06-01')).rejects.toThrow();
  await expect(minimumWage('set', '12.90', '--from', '2027-06-31')).rejects.toThrow();
  await minimumWage('list');
  const listed: string[] = log.mock.lastCall![0].split('\n');
  expect(listed.filter((line) => line.includes('2027-06'))).toEqual([
    'france\t2027-06-01\t12.85',
    'mayotte\t2027-06-01\t9.90',
  ]);
});
