import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import type { PlannedShift } from '@shared/work/wages/shifts';
import { Button, Card, FigureLine } from '../../../components';
import { useFormat } from '../../../hooks';
import { useShiftWording } from './useShiftWording';

const SHOWN_AT_FIRST = 5;

export function ShiftList({ shifts }: { shifts: PlannedShift[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useShiftWording();
  const [whole, setWhole] = useState(false);
  const shown = whole ? shifts : shifts.slice(0, SHOWN_AT_FIRST);

  return (
    <Card>
      {shown.map((shift, index) => (
        <FigureLine
          key={index}
          label={capitalised(format.weekdayDate(shift.date))}
          value={wording.hours(shift)}
        />
      ))}
      {shown.length < shifts.length && (
        <Button
          kind="plain"
          label={t('shifts.showAll', { count: shifts.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}
