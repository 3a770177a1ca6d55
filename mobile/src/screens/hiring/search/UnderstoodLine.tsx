import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Understood } from '@shared/hiring/search/routes';
import { Badge, Callout, Row, Text } from '../../../components';

/** A wide word, such as "bâtiment", names a dozen. */
const TRADES_SHOWN = 3;

/** What the typed words were taken for. Plain keywords need no comment. */
export function UnderstoodLine({ understood }: { understood: Understood }): ReactNode {
  const { t } = useTranslation();
  const { trades, keywords, contractTypes, workingTime, corrections } = understood;
  const meanings = [
    ...trades.slice(0, TRADES_SHOWN),
    trades.length > TRADES_SHOWN && `+${trades.length - TRADES_SHOWN}`,
    ...contractTypes.map((type) => t(`offers.contractTypes.${type}`)),
    workingTime && t(`offers.workingTimes.${workingTime}`),
    understood.beginners && t('search.conditions.beginners'),
    understood.noLicence && t('search.conditions.noLicence'),
  ].filter((meaning) => typeof meaning === 'string');

  return (
    <>
      {corrections.length > 0 && (
        <Callout
          mood="info"
          icon="create-outline"
          text={corrections.map((correction) => t('search.corrected', correction)).join('\n')}
        />
      )}
      {meanings.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label={t('search.understood')}>
          <Text variant="caption">{t('search.understood')}</Text>
          {meanings.map((meaning) => (
            <Badge key={meaning} mood="info" label={meaning} />
          ))}
          {keywords.length > 0 && (
            <Badge label={t('search.quoted', { words: keywords.join(' ') })} />
          )}
        </Row>
      )}
    </>
  );
}
