import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clockText } from '@shared/work/shifts/clock';
import { readingsOf } from '@shared/pay/statements/typedHours';
import type { Day } from '@shared/time';
import { Button, Row, TextField } from '../../../components';
import { useFormat } from '../../../hooks';

interface Props {
  date: Day;
  statedMinutes: number;
  text: string;
  /** Whether the form was sent, from when what cannot be read is an error. */
  tried: boolean;
  onChange(text: string): void;
}

/** The hours worked on one day. It says how it reads them, and asks where they can be read two ways. */
export function WorkedField({ date, statedMinutes, text, tried, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const readings = readingsOf(text);
  const [one, other] = readings.map(format.duration);
  const stated = t('statements.dispute.stated', { hours: format.duration(statedMinutes) });
  const unreadable = tried && !one ? t('statements.dispute.unreadable') : undefined;
  return (
    <>
      <TextField
        selectTextOnFocus
        inputMode="numeric"
        maxLength={7}
        label={t('statements.dispute.worked', { day: format.pattern(date, 'EEEE') })}
        hint={one ? `${t('statements.dispute.readAs', { hours: one })} ${stated}` : stated}
        error={other ? t('statements.dispute.ambiguous', { one, other }) : unreadable}
        value={text}
        onChangeText={onChange}
      />
      {other && (
        <Row wrap>
          {readings.map((minutes) => (
            <Button
              key={minutes}
              grow
              kind="outlined"
              label={format.duration(minutes)}
              onPress={() => onChange(clockText(minutes))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
