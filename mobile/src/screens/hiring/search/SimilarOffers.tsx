import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchRoutes } from '@shared/hiring/search/routes';
import { Section } from '../../../components';
import { useRead } from '../../../hooks';
import { OfferCard } from '../offers/OfferCard';

/** An extra, so it shows nothing while it loads, or if it fails. */
export function SimilarOffers({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const offers = useRead(searchRoutes.similar, { params: { id } }, { keep: false }).data?.items;
  if (!offers?.length) return null;
  return (
    <Section title={t('search.similar')}>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </Section>
  );
}
