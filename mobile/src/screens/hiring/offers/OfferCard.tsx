import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OfferCard as ListedOffer } from '@shared/hiring/offers/offer';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { SaveButton } from './SaveButton';
import { useOfferWording } from './useOfferWording';

interface Props {
  offer: ListedOffer & { distanceKm?: number | null; closed?: boolean };
}

/** An offer in a list. It opens the offer, unless that has closed. */
export const OfferCard = memo(function OfferCard({ offer }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const wording = useOfferWording();
  const pay = wording.pay(offer);
  const open = (): void => navigation.navigate('Offer', { id: offer.id });
  const age = wording.isToday(offer.publishedAt) ? (
    <Badge mood="success" label={t('offers.new')} />
  ) : (
    <Text variant="caption">{wording.age(offer.publishedAt)}</Text>
  );

  return (
    <View>
      <Card onPress={offer.closed ? undefined : open}>
        <Column gap="xs">
          <Text variant="title" numberOfLines={3} style={styles.title}>
            {offer.title}
          </Text>
          <Text variant="secondary">
            {wording.employer(offer)}
            {offer.distanceKm != null && ` · ${format.distance(offer.distanceKm)}`}
          </Text>
        </Column>
        <Row spread wrap>
          <Row wrap style={styles.terms}>
            <Badge mood="info" label={t(`offers.contractTypes.${offer.contractType}`)} />
            {pay !== null && <Text variant="label">{pay}</Text>}
          </Row>
          {offer.closed ? <Badge label={t('offers.closed')} /> : age}
        </Row>
      </Card>
      <SaveButton offer={offer} style={styles.save} />
    </View>
  );
});

const styles = StyleSheet.create({
  title: { marginRight: 32 },
  terms: { flexShrink: 1 },
  save: { position: 'absolute', top: 2, right: 2 },
});
