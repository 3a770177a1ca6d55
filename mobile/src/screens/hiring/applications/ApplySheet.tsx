import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RouteOutput } from '@shared/api/route';
import {
  applicationInputSchema,
  checkConsent,
  MAX_MESSAGE_LENGTH,
  type Application,
} from '@shared/hiring/applications/application';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import type { OfferCard } from '@shared/hiring/offers/offer';
import { Button, FormText, Sheet, Text, Unavailable } from '../../../components';
import { addToList } from '../../../data/answers';
import { keyOf, queryClient } from '../../../data/cache';
import { useFormat, useRead, useSchemaForm, useWrite } from '../../../hooks';
import { ConsentField } from './ConsentField';
import { CvChoice } from './CvChoice';
import { CvPrompt } from './CvPrompt';
import { useChosenCv } from './useChosenCv';

const formSchema = applicationInputSchema.pick({ message: true, consent: true });

/** So that the offer reads "Applied" without waiting for another round trip. */
function noteApplied(application: Application): void {
  addToList(applicationRoutes.list, { query: { stage: 'open' } }, application);
  queryClient.setQueryData<RouteOutput<typeof applicationRoutes.list>>(
    keyOf(applicationRoutes.list, { query: { offerId: application.offerId } }),
    (known) => ({ items: [application], nextCursor: null, openCount: (known?.openCount ?? 0) + 1 }),
  );
}

interface Props {
  offer: OfferCard;
  visible: boolean;
  onClose(): void;
  /** The server has refused the offer itself, which may have just closed. */
  onOutdated(): void;
}

export function ApplySheet({ offer, visible, onClose, onOutdated }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead(cvRoutes.list, {});
  const cvs = read.data?.items;
  const [cv, chooseCv] = useChosenCv(cvs, visible);

  const { control, handleSubmit, showRefusal } = useSchemaForm(formSchema, {
    message: '',
    consent: false,
  });
  const written = useWatch({ control, name: 'message' })?.length ?? 0;
  const create = useWrite(applicationRoutes.create, {
    about: offer.id,
    done: t('applications.apply.done'),
    onAnswer: noteApplied,
    onRefusal(refusal) {
      if (refusal.field === 'offerId') onOutdated();
      return showRefusal(refusal);
    },
  });
  const submit = handleSubmit((values) => {
    if (!cv || showRefusal(checkConsent(values.consent))) return;
    create.send({ body: { ...values, offerId: offer.id, cvId: cv.id } });
  });

  return (
    <Sheet
      dirty={written > 0 && !create.pending}
      visible={visible}
      title={t('applications.apply.title')}
      onClose={onClose}
    >
      <Text ink="muted" numberOfLines={2}>
        {offer.title} · {offer.city}
      </Text>
      {!cvs && <Unavailable read={read} />}
      {cvs && !cv && <CvPrompt />}
      {cvs && cv && (
        <>
          <CvChoice cvs={cvs} chosen={cv} onChoose={chooseCv} />
          <FormText
            control={control}
            name="message"
            multiline
            label={t('applications.apply.message')}
            placeholder={t('applications.apply.messageExample')}
            hint={`${format.number(written)} / ${format.number(MAX_MESSAGE_LENGTH)}`}
          />
          <ConsentField control={control} label={t('applications.apply.consent')} />
          <Button
            icon="paper-plane"
            label={t('applications.apply.send')}
            busy={create.pending}
            onPress={submit}
          />
        </>
      )}
    </Sheet>
  );
}
