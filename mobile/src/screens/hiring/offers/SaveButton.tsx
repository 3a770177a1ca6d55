import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { RouteOutput } from '@shared/api/route';
import type { OfferCard } from '@shared/hiring/offers/offer';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { IconButton } from '../../../components';
import { addToList } from '../../../data/answers';
import { keyOf, queryClient } from '../../../data/cache';
import { useRead, useSignedInAction, useWrite } from '../../../hooks';

/** Without it, the bookmark would flip back until the list of ids has been read again. */
function noteSaved(id: string, saved: boolean): void {
  queryClient.setQueryData<RouteOutput<typeof savedOfferRoutes.ids>>(
    keyOf(savedOfferRoutes.ids, {}),
    (known) =>
      known && { ids: saved ? [...known.ids, id] : known.ids.filter((other) => other !== id) },
  );
}

interface Props {
  offer: Pick<OfferCard, 'id' | 'title'>;
  style: StyleProp<ViewStyle>;
}

export function SaveButton({ offer: { id, title }, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { data } = useRead(savedOfferRoutes.ids, {});
  const save = useWrite(savedOfferRoutes.save, {
    about: id,
    onAnswer(offer) {
      noteSaved(offer.id, true);
      addToList(savedOfferRoutes.list, {}, offer);
    },
  });
  const unsave = useWrite(savedOfferRoutes.unsave, {
    about: id,
    onAnswer: () => noteSaved(id, false),
  });
  const saveSignedIn = useSignedInAction(save.send);
  const saved = save.pending || (!unsave.pending && data?.ids.includes(id) === true);

  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      ink={saved ? 'accent' : 'muted'}
      label={t('offers.save', { title })}
      onPress={() => (saved ? unsave.send : saveSignedIn)({ params: { id } })}
      style={style}
    />
  );
}
