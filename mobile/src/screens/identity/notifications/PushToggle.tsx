import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice, SwitchRow } from '../../../components';
import { usePushChoice } from '../../../data/pushChoice';
import type { PushService } from '../../../services/push';

export function PushToggle({ push }: { push: PushService }): ReactNode {
  const { t } = useTranslation();
  const { enabled } = usePushChoice();
  const [refused, setRefused] = useState(false);

  async function change(wanted: boolean): Promise<void> {
    const allowed = wanted && (await push.register());
    setRefused(wanted && !allowed);
    usePushChoice.setState({ enabled: allowed });
  }

  return (
    <>
      <SwitchRow label={t('notifications.settings.push')} checked={enabled} onChange={change} />
      {refused && <PermissionNotice text={t('notifications.settings.pushRefused')} />}
    </>
  );
}
