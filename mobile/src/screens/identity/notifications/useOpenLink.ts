import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../lib/feedback';

/** Opens a notification's screen. A newer server may name one that this app does not have. */
export function useOpenLink(): (link: string) => void {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return useCallback(
    (link) => {
      try {
        linkTo(`/${link}`);
      } catch {
        showToast('warning', t('notifications.unknownLink'));
      }
    },
    [linkTo, t],
  );
}
