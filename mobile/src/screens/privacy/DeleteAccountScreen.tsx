import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { privacyRoutes } from '@shared/privacy/routes';
import { Callout, ConfirmButton, MenuRow, Screen, Section } from '../../components';
import { useProfile } from '../../data/session';
import type { ScreenProps } from '../../navigation/feature';
import { useLastWrite } from '../identity/accounts/useLastWrite';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const deletion = useLastWrite(privacyRoutes.deleteAccount, t('privacy.deletion.done'));

  return (
    <Screen
      footer={
        <ConfirmButton
          grow
          kind="danger"
          label={t('privacy.deletion.action')}
          busy={deletion.pending}

          title={t('privacy.deletion.confirmTitle')}
          body={t('privacy.deletion.confirmBody', { email: profile?.email })}
          confirm={t('privacy.deletion.confirm')}
          onConfirm={deletion.send}
        />
      }
    >
      <Callout
        mood="warning"
        title={t('privacy.deletion.lost.title')}
        text={t('privacy.deletion.lost.body')}
      />
      {profile?.role === 'worker' && (
        <Callout
          mood="info"
          title={t('privacy.deletion.kept.title')}
          text={t('privacy.deletion.kept.body')}
        />
      )}
      <Section title={t('privacy.deletion.first')}>
        <MenuRow
          icon="download"
          title={t('privacy.exportMenu.title')}
          subtitle={t('privacy.exportMenu.hint')}
          onPress={() => navigation.navigate('Export')}
        />
      </Section>
    </Screen>
  );
}
