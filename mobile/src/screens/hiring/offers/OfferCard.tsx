import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import type { OfferCard as ListedOffer } from '@shared/hiring/offers/offer';
import { hoursOf, payOf } from '@shared/hiring/offers/wording';
import type { Instant } from '@shared/time';
import { Badge, Card, Column, Icon, Row, Text, type IconName } from '../../../components';
import { useFormat, useRead } from '../../../hooks';
import { SaveButton } from './SaveButton';
import { useOfferWording } from './useOfferWording';

interface Props {
  offer: ListedOffer & { distanceKm?: number | null; closed?: boolean };
  /** Also calls it new if it was published since then, and not only today. */
  newSince?: Instant | null;
}

function Fact({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="xs" style={styles.terms}>
      <Icon name={icon} size={14} />
      <Text variant="secondary" numberOfLines={2} style={styles.terms}>
        {text}
      </Text>
    </Row>
  );
}

/** An offer in a list. It opens the offer, unless that has closed. */
export const OfferCard = memo(function OfferCard({ offer, newSince }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const wording = useOfferWording();
  const pay = payOf(offer, format);
  // The line is short, and "Full-time" would push out the hours themselves.
  const hours = (offer.workingTime === 'full' && offer.hours) || hoursOf(offer, format);
  const start = wording.start(offer);
  const applied = useRead(applicationRoutes.offerIds, {}).data?.ids.includes(offer.id);

  // From a similar offer, `navigate` would replace the one that is open instead of covering it.
  function open(): void {
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Offer', { id: offer.id }));
  }

  function standing(): ReactNode {
    const { closed, publishedAt } = offer;
    if (closed) return <Badge label={t('offers.closed')} />;
    if (applied) return <Badge label={t('applications.applied')} />;
    if (wording.isToday(publishedAt) || (newSince && publishedAt >= newSince)) {
      return <Badge mood="success" label={t('offers.new')} />;
    }
    return <Text variant="caption">{wording.age(publishedAt)}</Text>;
  }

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
          {Boolean(hours || start) && (
            <Row wrap style={styles.facts}>
              <Fact icon="time-outline" text={hours} />
              <Fact icon="calendar-outline" text={start} />
            </Row>
          )}
        </Column>
        <Row spread wrap>
          <Row wrap style={styles.terms}>
            <Badge mood="info" label={t(`offers.contractTypes.${offer.contractType}`)} />
            {pay !== null && <Text variant="label">{pay}</Text>}
          </Row>
          {standing()}
        </Row>
      </Card>
      <SaveButton offer={offer} style={styles.save} />
    </View>
  );
});

const styles = StyleSheet.create({
  title: { marginRight: 32 },
  terms: { flexShrink: 1 },
  facts: { rowGap: 0 },
  save: { position: 'absolute', top: 2, right: 2 },
});
