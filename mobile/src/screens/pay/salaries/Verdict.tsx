import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SalaryCheck } from '@shared/pay/check/figures';
import { ANSWERS, findingsOf, type Finding } from '@shared/pay/check/findings';
import { centsOf } from '@shared/work/wages/calculation';
import { Badge, Button, Callout } from '../../../components';
import { useFormat } from '../../../hooks';

const MOODS = {
  right: 'success',
  madeUp: 'info',
  partial: 'neutral',
  short: 'warning',
  missing: 'warning',
  toCheck: 'info',
  unchecked: 'neutral',
} as const;

export function VerdictBadge({ check: { verdict, notes } }: { check: SalaryCheck }): ReactNode {
  const { t } = useTranslation();
  const toCheck = verdict !== 'short' && notes.some(({ code }) => code !== 'premiums_unchecked');
  const shown = toCheck ? 'toCheck' : verdict;
  return <Badge mood={MOODS[shown]} label={t(`salaries.verdict.${shown}`)} />;
}

interface Props {
  check: SalaryCheck;
  /** Absent while a query awaits its answer. */
  onQuery?(findings: Finding[]): void;
}

/** What the check found: what is missing, what to check, and what it could not check. */
export function Findings({ check, onQuery }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { verdict, shownOn } = check;
  const findings = findingsOf(check, format);

  if (shownOn) {
    return (
      <Callout mood="neutral" text={t('salaries.explained.elsewhere')}>
        <Button
          kind="plain"
          label={t('salaries.seeOther')}
          onPress={() => navigation.navigate('Salary', { id: shownOn })}
        />
      </Callout>
    );
  }
  return (
    <>
      {(verdict === 'right' || verdict === 'madeUp') && (
        <Callout mood={MOODS[verdict]} text={t(`salaries.explained.${verdict}`)} />
      )}
      {ANSWERS.map((answer) => {
        const own = findings.filter((finding) => finding.answer === answer);
        return (
          own.length > 0 && (
            <Callout
              key={answer}
              mood={MOODS[answer]}
              title={t(`salaries.answers.${answer}`, { amount: format.exactMoney(centsOf(own)) })}
              text={own.map(({ text }) => text).join('\n')}
            >
              {onQuery && answer !== 'missing' && (
                <Button
                  kind="plain"
                  label={t(`salaries.query.${answer}`)}
                  onPress={() => onQuery(own)}
                />
              )}
            </Callout>
          )
        );
      })}
    </>
  );
}
