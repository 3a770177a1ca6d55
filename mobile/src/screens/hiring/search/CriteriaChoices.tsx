import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTRACT_TYPES, SCHEDULES, SECTORS, WORKING_TIMES } from '@shared/hiring/offers/offer';
import type { Criteria } from '@shared/hiring/search/criteria';
import { RADII_KM } from '@shared/hiring/search/routes';
import { ChipChoice, ChipChoices, Field } from '../../../components';
import { useFormat } from '../../../hooks';

export const CONDITIONS = ['startsSoon', 'beginners', 'noLicence'] as const;

const ANY_PAY = 0;
const HOURLY_CENTS = [ANY_PAY, 1250, 1300, 1400, 1500, 1700, 2000];
const FULL_TIME_HOURS_A_MONTH = (35 * 52) / 12;

interface Props<Name extends keyof Criteria> {
  criteria: Pick<Criteria, Name>;
  onChange(changes: Partial<Pick<Criteria, Name>>): void;
}

/** Only a point has a radius. */
export function RadiusChoice({ criteria, onChange }: Props<'lat' | 'radiusKm'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (criteria.lat === null) return null;
  return (
    <ChipChoice
      showLabel
      label={t('search.radius')}
      options={RADII_KM}
      labelOf={(km) => format.distance(km)}
      value={criteria.radiusKm}
      onChange={(radiusKm) => onChange({ radiusKm })}
    />
  );
}

export function ContractChoices({ criteria, onChange }: Props<'contractTypes'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipChoices
      showLabel
      label={t('offers.contractType')}
      options={CONTRACT_TYPES}
      labelOf={(type) => t(`offers.contractTypes.${type}`)}
      values={criteria.contractTypes}
      onChange={(contractTypes) => onChange({ contractTypes })}
    />
  );
}

export function HoursChoices({
  criteria,
  onChange,
}: Props<'workingTime' | 'schedules'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipChoice
        showLabel
        label={t('offers.workingTime')}
        options={['any', ...WORKING_TIMES] as const}
        labelOf={(time) => t(time === 'any' ? 'search.anyTime' : `offers.workingTimes.${time}`)}
        value={criteria.workingTime ?? 'any'}
        onChange={(time) => onChange({ workingTime: time === 'any' ? null : time })}
      />
      <ChipChoices
        showLabel
        label={t('offers.hours')}
        options={SCHEDULES}
        labelOf={(schedule) => t(`search.schedules.${schedule}`)}
        values={criteria.schedules}
        onChange={(schedules) => onChange({ schedules })}
      />
    </>
  );
}

export function PayChoice({ criteria, onChange }: Props<'minHourlyCents'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const chosen = criteria.minHourlyCents ?? ANY_PAY;
  const monthly = format.money(Math.round((chosen * FULL_TIME_HOURS_A_MONTH) / 100) * 100);
  return (
    <Field
      label={t('search.pay.title')}
      hint={chosen === ANY_PAY ? undefined : t('search.pay.hint', { monthly })}
    >
      <ChipChoice
        label={t('search.pay.title')}
        options={[...new Set([...HOURLY_CENTS, chosen])].sort((a, b) => a - b)}
        labelOf={(cents) => (cents === ANY_PAY ? t('search.pay.any') : format.money(cents))}
        value={chosen}
        onChange={(cents) => onChange({ minHourlyCents: cents === ANY_PAY ? null : cents })}
      />
    </Field>
  );
}

export function ConditionChoices({
  criteria,
  onChange,
}: Props<(typeof CONDITIONS)[number]>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipChoices
      showLabel
      label={t('search.conditions.title')}
      options={CONDITIONS}
      labelOf={(name) => t(`search.conditions.${name}`)}
      values={CONDITIONS.filter((name) => criteria[name])}
      onChange={(chosen) =>
        onChange(Object.fromEntries(CONDITIONS.map((name) => [name, chosen.includes(name)])))
      }
    />
  );
}

export function SectorChoices({ criteria, onChange }: Props<'sectors'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipChoices
      label={t('offers.sector')}
      options={SECTORS}
      labelOf={(sector) => t(`offers.sectors.${sector}`)}
      values={criteria.sectors}
      onChange={(sectors) => onChange({ sectors })}
    />
  );
}
