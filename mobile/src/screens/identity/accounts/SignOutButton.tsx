import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Button, ConfirmDialog, OptionRow, UnsentLosses } from '../../../components';
import { signOutHere } from '../../../data/signOut';
import { useHasUnsent } from '../../../data/unsent';
import { useServices } from '../../../services';
import { useLastWrite } from './useLastWrite';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasUnsent = useHasUnsent();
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
        destructive={hasUnsent}
        title={t('accounts.signOut.title')}
        body={t('accounts.signOut.body')}
        confirm={t('accounts.signOut.action')}
        onConfirm={everywhere ? revokeAll.send : () => signOutHere(services)}
        onClose={() => setAsking(false)}
      >
        <UnsentLosses />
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
