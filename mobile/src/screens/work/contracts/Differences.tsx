import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Difference } from '@shared/work/contracts/differences';
import { Callout, Card, FigureLine, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTermWording } from './useTermWording';

const SIDES = ['accepted', 'written'] as const;

export function Differences({ differences }: { differences: Difference[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTermWording();

  function worded(difference: Difference, side: (typeof SIDES)[number]): string {
    if (difference.term === 'rate') return format.exactMoney(difference[side]);
    if (difference.term === 'premiums') return wording.premiums({ premiums: difference[side] });
    return difference.term === 'place' ? difference[side] : format.date(difference[side]);
  }

  if (differences.length === 0) return null;
  return (
    <Callout
      mood="warning"
      title={t('contracts.differences.title')}
      text={t('contracts.differences.body')}
    >
      {differences.map((difference) => (
        <Card key={difference.term}>
          <Text variant="title">{t(`contracts.terms.${difference.term}`)}</Text>
          {SIDES.map((side) => (
            <FigureLine
              key={side}
              label={t(`contracts.differences.${side}`)}
              value={worded(difference, side)}
            />
          ))}
        </Card>
      ))}
    </Callout>
  );
}
