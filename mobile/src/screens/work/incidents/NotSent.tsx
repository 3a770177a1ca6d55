import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@shared/api/refusal';
import { Button, Callout } from '../../../components';
import { useOnline } from '../../../data/connection';
import { dial } from '../../../lib/handoff';
import { CallSiteButton } from '../assignments/CallSiteButton';
import { useAssignment } from '../assignments/useAssignment';
import { useBranchPhone } from '../workers/useBranchPhone';

interface Props {
  assignmentId: string;
  /** Why the last attempt failed. */
  refusal: Refusal | null;
}

/** A report is never queued: it would arrive too late, while the worker believed it sent. */
export function NotSent({ assignmentId, refusal }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const phone = useBranchPhone();
  const sitePhone = useAssignment(assignmentId).data?.sitePhone;
  if (online && !refusal) return null;
  return (
    <Callout
      mood={refusal ? 'danger' : 'warning'}
      title={t(refusal ? 'incidents.unsent.failed' : 'incidents.unsent.noSignal')}
      text={t('incidents.unsent.body')}
    >
      {phone && (
        <Button
          icon="call"
          label={`${t('agency.call')} · ${phone.replaceAll(' ', '\u00a0')}`}
          onPress={() => dial(phone)}
        />
      )}
      {sitePhone && <CallSiteButton phone={sitePhone} />}
    </Callout>
  );
}
