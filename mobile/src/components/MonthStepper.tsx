import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { shiftMonth, type Month } from '@shared/time';
import { useFormat } from '../hooks/useFormat';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  month: Month;
  min?: Month;
  max?: Month;
  onChange(month: Month): void;
}

export function MonthStepper({ month, min, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        disabled={min !== undefined && month <= min}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text grow center variant="header" aria-live="polite">
        {capitalised(format.month(month))}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={max !== undefined && month >= max}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
