import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { pathOf } from '@shared/api/route';
import type { OfferCard } from '@shared/hiring/offers/offer';
import { sharingRoutes } from '@shared/hiring/sharing/routes';
import { IconButton } from '../../../components';
import { showToast } from '../../../lib/feedback';
import { useServices } from '../../../services';

interface Props {
  offer: Pick<OfferCard, 'id' | 'title' | 'city'>;
  style: StyleProp<ViewStyle>;
}

/** Hands the offer's public page to another app. */
export function ShareButton({ offer: { id, title, city }, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, shareText } = useServices();

  function share(): void {
    const text = `${title} · ${city}\n${apiUrl}${pathOf(sharingRoutes.page, { id })}`;
    shareText(text).catch(() => showToast('warning', t('common.noApp')));
  }

  return (
    <IconButton
      icon="share-social-outline"
      label={t('offers.share')}
      onPress={share}
      style={style}
    />
  );
}
