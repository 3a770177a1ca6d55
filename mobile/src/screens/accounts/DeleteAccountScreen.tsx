import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@shared/accounts/routes';
import { Callout, ConfirmButton, MenuRow, Screen, Section } from '../../components';
import { useProfile } from '../../data/session';
import type { ScreenProps } from '../../navigation/feature';
import { useLastWrite } from './useLastWrite';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const deletion = useLastWrite(accountRoutes.remove, t('accounts.deletion.done'));

  return (
    <Screen
      footer={
        <ConfirmButton
          grow
          kind="danger"
          label={t('accounts.deletion.action')}
          busy={deletion.pending}

          title={t('accounts.deletion.confirmTitle')}
          body={t('accounts.deletion.confirmBody', { email: profile?.email })}
          confirm={t('accounts.deletion.confirm')}
          onConfirm={deletion.send}
        />
      }
    >
      <Callout
        mood="warning"
        title={t('accounts.deletion.lost.title')}
        text={t('accounts.deletion.lost.body')}
      />
      {profile?.role === 'worker' && (
        <Callout
          mood="info"
          title={t('accounts.deletion.kept.title')}
          text={t('accounts.deletion.kept.body')}
        />
      )}
      <Section title={t('accounts.deletion.first')}>
        <MenuRow
          icon="download"
          title={t('accounts.menu.Export.title')}
          subtitle={t('accounts.menu.Export.hint')}
          onPress={() => navigation.navigate('Export')}
        />
      </Section>
    </Screen>
  );
}
