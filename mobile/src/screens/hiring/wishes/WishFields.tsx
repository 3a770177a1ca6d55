import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SOON_DAYS } from '@shared/hiring/search/routes';
import {
  criteriaFor,
  STARTS,
  TRANSPORTS,
  USUAL_RADIUS_KM,
  type Wishes,
} from '@shared/hiring/wishes/wishes';
import { ChipChoice, Field } from '../../../components';
import { HoursChoices, PayChoice, RadiusChoice } from '../search/CriteriaChoices';
import { PlaceField } from '../search/CriteriaFields';
import { TradeChoices } from './TradeChoices';

interface Props {
  wishes: Wishes;
  errors: FieldErrors<Wishes>;
  onChange(changes: Partial<Wishes>): void;
}

/** No answer is required, so a second tap takes one back. */
export function WishFields({ wishes, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { noLicence, startsSoon } = criteriaFor(wishes);
  return (
    <>
      <TradeChoices
        trades={wishes.trades}
        error={errors.trades?.message}
        onChange={(trades) => onChange({ trades })}
      />
      <PlaceField value={wishes} error={errors.location?.message} onChange={onChange} />
      <Field label={t('wishes.transport')} hint={noLicence ? t('wishes.noLicence') : undefined}>
        <ChipChoice
          label={t('wishes.transport')}
          options={TRANSPORTS}
          labelOf={(transport) => t(`wishes.transports.${transport}`)}
          value={wishes.transport}
          onChange={(transport) =>
            onChange(
              transport === wishes.transport
                ? { transport: null }
                : { transport, radiusKm: USUAL_RADIUS_KM[transport] },
            )
          }
        />
      </Field>
      <RadiusChoice criteria={wishes} onChange={onChange} />
      <HoursChoices criteria={wishes} onChange={onChange} />
      <Field
        label={t('wishes.start')}
        hint={startsSoon ? t('wishes.startsSoon', { days: SOON_DAYS }) : undefined}
      >
        <ChipChoice
          label={t('wishes.start')}
          options={STARTS}
          labelOf={(start) => t(`wishes.starts.${start}`)}
          value={wishes.start}
          onChange={(start) => onChange({ start: start === wishes.start ? null : start })}
        />
      </Field>
      <PayChoice criteria={wishes} onChange={onChange} />
    </>
  );
}
