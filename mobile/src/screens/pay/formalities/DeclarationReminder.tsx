import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { declarationDays } from '@shared/pay/check/declaration';
import type { Formalities } from '@shared/pay/formalities/formalities';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import { dayIn, instantAt, monthOf, shiftMonth } from '@shared/time';
import { AddToCalendar, Card, SwitchRow } from '../../../components';
import { keyOf, queryClient } from '../../../data/cache';
import { useFormat, useNow, useWrite } from '../../../hooks';

const MONTHS_IN_CALENDAR = 6;

export function DeclarationReminder({ wanted }: { wanted: boolean }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const now = useNow();
  const write = useWrite(formalityRoutes.setReminder, {
    onAnswer: (answer) =>
      void queryClient.setQueryData<Formalities>(
        keyOf(formalityRoutes.read, {}),
        (seen) => seen && { ...seen, declarationReminder: answer.wanted },
      ),
  });

  const openings = Array.from({ length: MONTHS_IN_CALENDAR }, (_, months) => {
    const { from } = declarationDays(shiftMonth(monthOf(dayIn(timeZone, now)), months));
    return {
      title: t('check.declaration.title'),
      startAt: instantAt(timeZone, from, '12:00'),
      endAt: instantAt(timeZone, from, '12:15'),
      alarmMinutes: 0,
    };
  }).filter(({ startAt }) => startAt > now);

  return (
    <Card>
      <SwitchRow
        label={t('formalities.declaration.remind')}
        detail={t('formalities.declaration.how')}
        checked={write.sending?.body.wanted ?? wanted}
        disabled={write.pending}
        onChange={(checked) => write.send({ body: { wanted: checked } })}
      />
      {wanted && <AddToCalendar about="declaration" appointments={openings} />}
    </Card>
  );
}
