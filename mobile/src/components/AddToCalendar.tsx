import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameTime, rememberAppointment, useAppointments } from '../data/appointments';
import { useMoment } from '../hooks/useMoment';
import { useNow } from '../hooks/useNow';
import { confirmDone, showToast } from '../lib/feedback';
import { deviceTimeZone } from '../lib/locale';
import { useServices } from '../services';
import type { Appointment } from '../services/calendar';
import { Button } from './Button';
import { Callout } from './Callout';
import { ConfirmButton } from './ConfirmButton';
import { PermissionNotice } from './PermissionNotice';

interface Props {
  /** The record that they belong to. */
  about: string;
  /** All of its appointments to come. One that was added and is no longer here is said to be outdated. */
  appointments: Appointment[];
  label?: string;
  /** What to choose before adding, such as the alarm. */
  children?: ReactNode;
}

/** Adds to the phone's calendar whatever it has not added yet. */
export function AddToCalendar({ about, appointments, label, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { openCalendar } = useServices();
  const moment = useMoment();
  const now = useNow();
  const added = useAppointments().added.filter((one) => one.about === about);
  const fresh = appointments.filter((one) => !added.some((other) => isSameTime(one, other)));
  const outdated = added.filter(
    (one) => one.startAt > now && !appointments.some((other) => isSameTime(one, other)),
  );

  const {
    mutate: add,
    isPending,
    data: outcome,
  } = useMutation({
    async mutationFn(wanted: Appointment[]) {
      const calendar = await openCalendar();
      if (typeof calendar === 'string') return calendar;
      for (const appointment of wanted) {
        await calendar.add(appointment, deviceTimeZone());
        rememberAppointment({ about, startAt: appointment.startAt, endAt: appointment.endAt });
      }
      confirmDone(t('common.calendar.added'));
      return 'added';
    },
    onError: () => showToast('danger', t('common.calendar.failed')),
  });

  return (
    <>
      {outdated.length > 0 && (
        <Callout
          mood="warning"
          title={t('common.calendar.outdated')}
          text={outdated.map(({ startAt }) => moment(startAt)).join(', ')}
        />
      )}
      {outcome === 'denied' && <PermissionNotice text={t('common.calendar.denied')} />}
      {outcome === 'noCalendar' && <Callout mood="warning" text={t('common.calendar.none')} />}
      {fresh.length > 0 && children}
      {fresh.length > 0 && (
        <Button
          kind="outlined"
          icon="alarm-outline"
          label={label ?? t('common.calendar.add')}
          busy={isPending}
          onPress={() => add(fresh)}
        />
      )}
      {fresh.length === 0 && appointments.length > 0 && (
        <ConfirmButton
          kind="plain"
          icon="checkmark"
          label={t('common.calendar.there')}
          busy={isPending}
          title={t('common.calendar.again.title')}
          body={t('common.calendar.again.body')}
          confirm={t('common.calendar.again.confirm')}
          onConfirm={() => add(appointments)}
        />
      )}
    </>
  );
}
