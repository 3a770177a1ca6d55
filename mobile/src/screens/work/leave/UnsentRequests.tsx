import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Absence } from '@shared/work/leave/leave';
import { Button, Callout, ConfirmButton, Row } from '../../../components';
import type { Upload } from '../../../data/uploads';
import { useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { UploadRow } from '../../identity/uploads/UploadRow';
import { discardDraft, reopenAsDraft, useLeaveDraft } from './draft';
import { LEAVE_ICONS } from './LeaveCard';

/** So that nobody takes a request that they began for one that they sent. */
export function DraftNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  return (
    <Callout mood="warning" text={t('leave.draft.notice')}>
      <Row wrap>
        <ConfirmButton
          grow
          destructive
          kind="outlined"
          label={t('common.delete')}
          title={t('leave.draft.discardTitle')}
          body={t('leave.draft.willBeLost')}
          confirm={t('leave.draft.discard')}
          onConfirm={() => void discardDraft(files)}
        />
        <Button
          grow
          label={t('leave.draft.resume')}
          onPress={() => navigation.navigate('LeaveForm')}
        />
      </Row>
    </Callout>
  );
}

/** A request in the upload queue. If it is refused, it goes back to the form as it was filled in. */
export function QueuedRequest({ upload }: { upload: Upload & { absence: Absence } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { files } = useServices();
  const draft = useLeaveDraft();
  const { absence } = upload;

  async function correct(): Promise<void> {
    await reopenAsDraft(files, upload);
    navigation.navigate('LeaveForm');
  }

  const label = t('leave.correct');
  return (
    <UploadRow
      upload={upload}
      icon={LEAVE_ICONS[absence.type]}
      title={`${t(`leave.types.${absence.type}`)} · ${format.range(absence)}`}
      loss={t('leave.giveUp')}
      remedy={
        draft ? (
          <ConfirmButton
            destructive
            label={label}
            title={t('leave.draft.discardTitle')}
            body={t('leave.draft.willBeLost')}
            confirm={t('leave.draft.discard')}
            onConfirm={() => void correct()}
          />
        ) : (
          <Button label={label} onPress={correct} />
        )
      }
    />
  );
}
