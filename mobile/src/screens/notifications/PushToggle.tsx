import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, SwitchRow } from '../../components';
import { openPhoneSettings } from '../../lib/phoneSettings';
import type { PushService } from '../../services/push';
import { usePushChoice } from './pushChoice';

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
      {refused && (
        <Callout mood="warning" text={t('notifications.settings.pushRefused')}>
          <Button
            kind="outlined"
            label={t('notifications.settings.openSettings')}
            onPress={openPhoneSettings}
          />
        </Callout>
      )}
    </>
  );
}
