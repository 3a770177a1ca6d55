import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components';
import { useHiddenInSwitcher } from '../../../hooks';
import { useServices } from '../../../services';
import { askUnlock, useLock } from './lock';

/** Shows a screen only once the phone's owner has unlocked it. Every way to a vault file is inside one. */
export function UnlockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { unlock, openLockSettings } = useServices();
  const state = useLock((lock) => lock.state);
  useHiddenInSwitcher();

  function ask(): void {
    void askUnlock(unlock, { message: t('vault.lock.prompt'), cancel: t('common.cancel') });
  }

  // Only on arrival. After a refusal, or a return from the background, it waits for a tap.
  const askOnArrival = useEffectEvent(ask);
  useEffect(() => askOnArrival(), []);

  if (state === 'unlocked') return children;
  if (state === 'noLock') {
    return (
      <Screen footer={<Button grow kind="outlined" label={t('common.retry')} onPress={ask} />}>
        <EmptyState
          icon="lock-open"
          title={t('vault.noLock.title')}
          body={t('vault.noLock.body')}
          action={{
            label: t('common.openSettings'),
            icon: 'settings-outline',
            onPress: openLockSettings,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="lock-closed"
        title={t('vault.lock.title')}
        body={t('vault.lock.body')}
        action={{
          label: t('vault.lock.action'),
          icon: 'finger-print',
          busy: state === 'asking',
          onPress: ask,
        }}
      />
    </Screen>
  );
}

export function behindUnlock<Props extends object>(
  Content: ComponentType<Props>,
): ComponentType<Props> {
  return function Locked(props: Props): ReactNode {
    return (
      <UnlockGate>
        <Content {...props} />
      </UnlockGate>
    );
  };
}
