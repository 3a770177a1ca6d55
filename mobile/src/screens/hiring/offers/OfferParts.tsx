import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer, OfferCard } from '@shared/hiring/offers/offer';
import { hoursOf, payOf } from '@shared/hiring/offers/wording';
import {
  Badge,
  Button,
  Card,
  Column,
  PlaceMap,
  Row,
  Section,
  Summary,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks';
import { openDirections } from '../../../lib/handoff';
import { useOfferWording } from './useOfferWording';

/** What a list already knows of an offer, so it needs no network. */
export function OfferHeading({ offer }: { offer: OfferCard }): ReactNode {
  const { t } = useTranslation();
  const wording = useOfferWording();
  return (
    <Column gap="sm">
      <Text variant="figure" role="heading" aria-level={2}>
        {offer.title}
      </Text>
      <Text ink="muted">{wording.employer(offer)}</Text>
      <Row wrap>
        <Badge mood="info" label={t(`offers.contractTypes.${offer.contractType}`)} />
        <Text variant="caption">{wording.age(offer.publishedAt)}</Text>
      </Row>
    </Column>
  );
}

export function OfferDetails({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startDate, sector } = offer;
  const facts = [
    { name: 'pay', icon: 'cash', value: payOf(offer, format) },
    { name: 'hours', icon: 'time', value: hoursOf(offer, format) },
    { name: 'startDate', icon: 'calendar', value: startDate && format.date(startDate) },
    { name: 'sector', icon: 'business', value: t(`offers.sectors.${sector}`) },
  ] as const;

  return (
    <Column gap="lg">
      <Card>
        <Column>
          {facts.map(({ name, icon, value }) =>
            value ? (
              <Summary key={name} icon={icon} title={value} subtitle={t(`offers.${name}`)} />
            ) : null,
          )}
        </Column>
      </Card>
      <Section title={t('offers.description')}>
        <Text selectable>{offer.description}</Text>
      </Section>
      <Section title={t('offers.workplace')}>
        <PlaceMap lat={offer.lat} lng={offer.lng} address={`${offer.postcode} ${offer.city}`} />
        <Button
          kind="outlined"
          icon="navigate-outline"
          label={t('offers.commute')}
          onPress={() => openDirections(offer)}
        />
      </Section>
    </Column>
  );
}
