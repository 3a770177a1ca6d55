import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { dial } from '../../../lib/handoff';

export function CallSiteButton({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      kind="outlined"
      icon="call-outline"
      label={t('assignments.callSite')}
      onPress={() => dial(phone)}
    />
  );
}
