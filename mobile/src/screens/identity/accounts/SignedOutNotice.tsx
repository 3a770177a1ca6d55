import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { useEnding } from '../../../data/session';
import { useHasUnsent } from '../../../data/unsent';

/** Why the server signed this phone out. It names no address, which may have changed since. */
export function SignedOutNotice(): ReactNode {
  const { t } = useTranslation();
  const ending = useEnding();
  const hasUnsent = useHasUnsent();
  if (!ending) return null;
  return (
    <>
      <Callout mood="info" text={t(`common.signedOut.${ending}`)} />
      {hasUnsent && <Callout mood="warning" text={t('common.signedOut.unsent')} />}
    </>
  );
}
