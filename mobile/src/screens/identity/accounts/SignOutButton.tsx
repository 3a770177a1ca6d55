import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Button, Callout, ConfirmDialog, OptionRow } from '../../../components';
import { useDraftCount } from '../../../data/diaryDrafts';
import { signOutHere } from '../../../data/signOut';
import { useUploads } from '../../../data/uploads';
import { useServices } from '../../../services';
import { useLastWrite } from './useLastWrite';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const uploads = useUploads().length;
  const drafts = useDraftCount();
  const [asking, setAsking] = useState(false);
  const [everywhere, setEverywhere] = useState(false);
  const revokeAll = useLastWrite(
    accountRoutes.signOutEverywhere,
    t('accounts.signOut.doneEverywhere'),
  );

  return (
    <>
      <Button
        kind="outlined"
        icon="log-out-outline"
        label={t('accounts.signOut.action')}
        busy={revokeAll.pending}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        destructive={uploads + drafts > 0}
        title={t('accounts.signOut.title')}
        body={t('accounts.signOut.body')}
        confirm={t('accounts.signOut.action')}
        onConfirm={everywhere ? revokeAll.send : () => signOutHere(services)}
        onClose={() => setAsking(false)}
      >
        {uploads > 0 && (
          <Callout mood="warning" text={t('accounts.signOut.uploads', { count: uploads })} />
        )}
        {drafts > 0 && <Callout mood="warning" text={t('diary.unsaved', { count: drafts })} />}
        <OptionRow
          role="checkbox"
          label={t('accounts.signOut.everywhere')}
          detail={t('accounts.signOut.everywhereHint')}
          checked={everywhere}
          onChange={setEverywhere}
        />
      </ConfirmDialog>
    </>
  );
}
