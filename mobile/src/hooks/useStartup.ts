import { focusManager } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { RefusalTable } from '@shared/api/refusal';
import { connectApi, probeServer } from '../data/api';
import { watchConnection } from '../data/connection';
import { learnRefusals } from '../data/refusals';
import { restoreSession } from '../data/session';
import { storesLoaded } from '../data/storage';
import { startTranslations } from '../i18n';
import type { NamedTexts } from '../i18n/texts';
import type { Services } from '../services';
import { useForeground } from './useForeground';

/** Reads what the phone has stored. It never waits for the network. */
export function useStartup(
  services: Services,
  features: { texts: NamedTexts; refusals?: RefusalTable[] }[],
): boolean {
  const [ready, setReady] = useState(false);
  const foreground = useForeground();

  useEffect(() => {
    connectApi(services.apiUrl);
    learnRefusals(features.flatMap(({ refusals = [] }) => refusals));
    void storesLoaded()
      .then(() =>
        Promise.all([
          restoreSession(services),
          startTranslations(features.map(({ texts }) => texts)),
        ]),
      )
      .then(() => setReady(true));
  }, [services, features]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  useEffect(() => {
    focusManager.setFocused(foreground);
    return foreground ? watchConnection(probeServer) : undefined;
  }, [foreground]);

  return ready;
}
