import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Route } from '@shared/api/route';
import { asRefusal } from '../../../data/api';
import { closeSession } from '../../../data/session';
import { sendWrite } from '../../../data/write';
import { confirmDone, showRefusal, showToast } from '../../../lib/feedback';
import { useServices } from '../../../services';

/**
 * A write that revokes its own token. If its answer is lost, the retry is refused as signed out:
 * the phone is wiped all the same, and the user is told that the outcome is not known.
 */
export function useLastWrite(
  route: Omit<Route, 'params' | 'query' | 'body'>,
  done: string,
): { send(): void; pending: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  async function leave(): Promise<void> {
    navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
    await closeSession(services);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => sendWrite(route, {}),
    onSuccess: () => leave().then(() => confirmDone(done)),
    async onError(error) {
      const refusal = asRefusal(error);
      if (refusal.status !== 401) return showRefusal(refusal);
      await leave();
      showToast('warning', t('accounts.signOut.unconfirmed'));
    },
  });
  return { send: () => mutate(), pending: isPending };
}
