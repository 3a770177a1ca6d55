import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** In a form's screen: asks before typed text is left behind, and goes back once it is `saved`. */
export function UnsavedGuard({ dirty, saved }: { dirty: boolean; saved?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null}
      title={t('common.unsaved.title')}
      body={t('common.unsaved.body')}
      confirm={t('common.unsaved.leave')}
      cancel={t('common.unsaved.stay')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
