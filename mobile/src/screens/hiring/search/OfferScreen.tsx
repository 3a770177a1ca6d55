import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import type { OfferCard } from '@shared/hiring/offers/offer';
import { offerRoutes } from '@shared/hiring/offers/routes';
import { encodeCriteria, NO_CRITERIA } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import { Button, Chip, MenuRow, ReadScreen, Unavailable } from '../../../components';
import { seenRecord, useRead, useSignedInAction } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { RADIUS, themedStyles } from '../../../theme';
import { ApplySheet } from '../applications/ApplySheet';
import { StatusBadge } from '../applications/StatusBadge';
import { OfferDetails, OfferHeading } from '../offers/OfferParts';
import { SaveButton } from '../offers/SaveButton';
import { ShareButton } from '../offers/ShareButton';
import { SimilarOffers } from './SimilarOffers';

const GENDER_MENTION = /[(-]? ?\b[HF]( ?\/ ?([HFXD]|NB))+\b\)?/gi;

export function OfferScreen({ route, navigation }: ScreenProps<'Offer'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const [applying, setApplying] = useState(false);
  const startApplying = useSignedInAction(() => setApplying(true));

  const read = useRead(offerRoutes.read, { params: { id } });
  const application = useRead(applicationRoutes.list, { query: { offerId: id } }).data?.items[0];
  const listed = useMemo(() => seenRecord(searchRoutes.offers, id)(), [id]);
  const card = read.error?.status === 404 ? undefined : (read.data ?? listed);

  function createAlert({ title, city, lat, lng, contractType }: OfferCard): void {
    const keywords = title.replace(GENDER_MENTION, '').trim();
    const similar = { keywords, location: city, lat, lng, contractTypes: [contractType] };
    navigation.navigate('AlertForm', { criteria: encodeCriteria({ ...NO_CRITERIA, ...similar }) });
  }

  const actions = (offer: OfferCard): ReactNode => (
    <>
      <SaveButton offer={offer} style={styles.framed} />
      <ShareButton offer={offer} style={styles.framed} />
      <Button
        grow
        icon={application && 'checkmark'}
        label={t(application ? 'applications.applied' : 'applications.apply.title')}
        disabled={Boolean(application)}
        onPress={startApplying}
      />
    </>
  );

  return (
    <ReadScreen<OfferCard> read={{ ...read, data: card }} footer={actions}>
      {(offer) => (
        <>
          <HeaderOptions>
            <Chip
              icon="notifications-outline"
              label={t('alerts.create')}
              onPress={() => createAlert(offer)}
            />
          </HeaderOptions>
          <OfferHeading offer={offer} />
          {application ? (
            <MenuRow
              icon="paper-plane"
              title={t('applications.title')}
              onPress={() => navigation.navigate('Application', { id: application.id })}
            >
              <StatusBadge application={application} />
            </MenuRow>
          ) : (
            <ApplySheet
              offer={offer}
              visible={applying}
              onClose={() => setApplying(false)}
              onOutdated={read.refresh}
            />
          )}
          {read.data ? <OfferDetails offer={read.data} /> : <Unavailable read={read} />}
          <SimilarOffers id={id} />
        </>
      )}
    </ReadScreen>
  );
}

const useStyles = themedStyles((theme) => ({
  framed: { borderRadius: RADIUS.control, borderWidth: 1, borderColor: theme.outline },
}));
