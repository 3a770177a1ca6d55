import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissLosses, useLosses } from '../data/session';
import { lossTexts } from '../data/unsent';
import { Callout } from './Callout';
import { ConfirmDialog } from './ConfirmDialog';

/** Names the unsent work that went with a wipe that the user did not ask for, until they close it. */
export function LossNotice(): ReactNode {
  const { t } = useTranslation();
  const losses = lossTexts(useLosses(), 'wasLost');
  if (losses.length === 0) return null;
  return (
    <ConfirmDialog
      visible
      title={t('common.lost.title')}
      body={t('common.lost.body')}
      confirm={t('common.close')}
      cancel={null}
      onClose={dismissLosses}
    >
      {losses.map(({ text, count }) => (
        <Callout key={text} mood="warning" text={t(text, { count })} />
      ))}
    </ConfirmDialog>
  );
}
