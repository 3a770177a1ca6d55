import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rights } from '@shared/pay/formalities/formalities';
import {
  hasHealthCover,
  HEALTH_COVER,
  UNEMPLOYMENT,
  unemploymentProgress,
} from '@shared/pay/formalities/rights';
import { Badge, Card, CardTitle, ProgressBar, Text } from '../../../components';
import { useFormat } from '../../../hooks';

export function RightsProgress({ healthCover, unemployment }: Rights): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hours = (minutes: number): string => format.duration(minutes - (minutes % 60));
  const covered = hasHealthCover(healthCover);
  const progress = unemploymentProgress(unemployment);

  return (
    <>
      <Right
        title={t('formalities.rights.health')}
        reached={covered}
        progress={covered ? 1 : healthCover.minutes / HEALTH_COVER.minutes}
        done={t('formalities.rights.hoursDone', { hours: hours(healthCover.minutes) })}
        rule={
          healthCover.byContract
            ? t('formalities.rights.byContract')
            : t('formalities.rights.healthRule', {
                hours: hours(HEALTH_COVER.minutes),
                months: HEALTH_COVER.months,
              })
        }
      />
      <Right
        title={t('formalities.rights.unemployment')}
        reached={progress === 1}
        progress={progress}
        // Hours that only a salary gives have no days.
        done={t(`formalities.rights.${unemployment.days > 0 ? 'daysDone' : 'hoursDone'}`, {
          hours: hours(unemployment.minutes),
          count: unemployment.days,
        })}
        rule={t('formalities.rights.unemploymentRule', {
          ...UNEMPLOYMENT,
          hours: hours(UNEMPLOYMENT.minutes),
        })}
      />
      <Text variant="caption">{t('formalities.rights.caveat')}</Text>
    </>
  );
}

interface RightProps {
  title: string;
  done: string;
  rule: string;
  progress: number;
  reached: boolean;
}

function Right({ title, done, rule, progress, reached }: RightProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle title={title}>
        {reached && <Badge mood="success" label={t('formalities.rights.reached')} />}
      </CardTitle>
      <Text>{done}</Text>
      <ProgressBar label={title} progress={progress} />
      <Text variant="secondary">{rule}</Text>
    </Card>
  );
}
