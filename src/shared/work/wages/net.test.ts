import rules from 'modele-social';
import Engine from 'publicodes';
import { expect, test } from 'vitest';
import { BUNDLED_MINIMUM_WAGES } from './minimumWage';
import { netOf } from './net';

const urssaf = new Engine(rules, { logger: { log() {}, warn() {}, error() {} } });
const cents = (rule: string) => Math.round(100 * Number(urssaf.evaluate(rule).nodeValue));

test.each([
  [400, 0],
  [1900, 0],
  [1972, 17.33],
  [2600, 30],
  [3800, 0],
])('the net of %d € with %d h of overtime is URSSAF’s, within 10 cents', (euros, overtime) => {
  urssaf.setSituation({
    date: '01/10/2026',
    'salarié . contrat . salaire brut': `${euros} €/mois`,
    'salarié . temps de travail . heures supplémentaires': `${overtime} heure/mois`,
    'salarié . cotisations . prévoyances . santé . montant': '0 €/mois',
  });
  const net = netOf({
    grossCents: cents('salarié . rémunération . brut'),
    overtimeCents: cents('salarié . rémunération . heures supplémentaires'),
    expensesCents: 0,
  });
  expect(
    Math.abs(net - cents('salarié . rémunération . net . à payer avant impôt')),
  ).toBeLessThanOrEqual(10);
});

// The model stops before the raise of December 2026.
test.each(BUNDLED_MINIMUM_WAGES.france.filter(({ from }) => from < '2026-12'))(
  'the minimum wage from $from is URSSAF’s',
  ({ from, hourlyRateCents }) => {
    urssaf.setSituation({ date: from.split('-').reverse().join('/') });
    expect(cents('SMIC . horaire')).toBe(hourlyRateCents);
  },
);
