import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../lib/feedback';
import { Button } from './Button';
import { Callout } from './Callout';

/** Says that a permission was refused, and leads to where it can be given. */
export function PermissionNotice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Callout mood="warning" text={text}>
      <Button
        kind="outlined"
        label={t('common.openSettings')}
        onPress={() => openSettings().catch(() => showToast('info', t('common.findSettings')))}
      />
    </Callout>
  );
}
