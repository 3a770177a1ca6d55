import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lossTexts, useUnsentCounts } from '../data/unsent';
import { Callout } from './Callout';

/** Names whatever unsent work a wipe of the phone would lose. */
export function UnsentLosses(): ReactNode {
  const { t } = useTranslation();
  return lossTexts(useUnsentCounts(), 'willBeLost').map(({ text, count }) => (
    <Callout key={text} mood="warning" text={t(text, { count })} />
  ));
}
