import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Summary } from '../../../components';
import { dial, openDirections } from '../../../lib/handoff';
import { useAgency } from './useAgency';

/** `withoutAddress` is for beside an appointment, which may be somewhere else. */
export function AgencyCard({ withoutAddress }: { withoutAddress?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name, phone, ...agency } = useAgency();
  const address = withoutAddress ? null : agency.address;
  if (!name && !phone && !address) return null;
  return (
    <Card>
      <Summary
        icon="business"
        title={name ?? t('agency.unnamed')}
        subtitle={[phone, address].filter(Boolean).join('\n')}
      />
      {(phone ?? address) && (
        <Row wrap>
          {phone && (
            <Button
              grow
              kind="outlined"
              icon="call-outline"
              label={t('agency.call')}
              onPress={() => dial(phone)}
            />
          )}
          {address && (
            <Button
              grow
              kind="outlined"
              icon="navigate-outline"
              label={t('agency.directions')}
              onPress={() => openDirections(address)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
