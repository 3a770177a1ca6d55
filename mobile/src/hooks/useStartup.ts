import { focusManager, noop } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { RefusalTable } from '@shared/api/refusal';
import { homeRoutes } from '@shared/home/routes';
import { readAnswer } from '../data/answers';
import { connectApi, probeServer } from '../data/api';
import { keyOf, queryClient } from '../data/cache';
import { watchConnection } from '../data/connection';
import { persistOptions } from '../data/persistence';
import { learnRefusals } from '../data/refusals';
import { restoreSession, useSession } from '../data/session';
import { readStores } from '../data/storage';
import { checkOnFirstUse } from '../data/storedAnswers';
import { learnUnsent, type UnsentWork } from '../data/unsent';
import { startTranslations, type FeatureTexts } from '../i18n';
import type { Services } from '../services';
import { useForeground } from './useForeground';

interface FeatureData {
  refusals?(): RefusalTable[];
  unsent?(): UnsentWork[];
}

/** Reads what the phone has stored. It never waits for the network. */
export function useStartup(
  services: Services,
  features: FeatureTexts & Record<string, FeatureData>,
): boolean {
  const [ready, setReady] = useState(false);
  const foreground = useForeground();

  useEffect(() => {
    connectApi(services.apiUrl);
    const all = Object.values<FeatureData>(features);
    learnRefusals(() => all.flatMap(({ refusals }) => refusals?.() ?? []));
    learnUnsent(() => all.flatMap(({ unsent }) => unsent?.() ?? []));
    void prepareFirstScreen(services, features).then(() => setReady(true));
  }, [services, features]);

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    return persistQueryClientSubscribe({ ...persistOptions, queryClient });
  }, [ready]);

  useEffect(() => {
    focusManager.setFocused(foreground);
    return foreground ? watchConnection(probeServer) : undefined;
  }, [foreground]);

  return ready;
}

async function prepareFirstScreen(services: Services, texts: FeatureTexts): Promise<void> {
  await readStores();
  await Promise.all([restoreSession(services), startTranslations(texts)]);
  // After the session, which may have a wipe to finish. Answers that cannot be read are dropped.
  await persistQueryClientRestore({ ...persistOptions, queryClient }).catch(noop);
  checkOnFirstUse(queryClient.getQueryCache());
  if (!useSession.getState().profile?.workerRef) return;
  // A slow phone takes a second to draw its first screen, and the answer travels meanwhile.
  queryClient
    .query({
      queryKey: keyOf(homeRoutes.read, {}),
      queryFn: ({ signal }) => readAnswer(homeRoutes.read, {}, signal),
    })
    .catch(noop);
}
