import { chromium, type Page } from '@playwright/test';
import type { Language } from '@shared/language';
import { driveApp } from '../../dev/driver';
import { chromiumPath, startPreview } from '../../dev/preview';
import { demoScenes } from '../../dev/scenes';
import { startTestServer } from '../../dev/testServer';
import { gatherVisitors, tourOf } from '../../dev/tour';

interface Session {
  /** Scenes, or screens with all their states. None means every one. */
  names: string[];
  languages: Language[];
  deviceScaleFactor: number;
  onScene(page: Page, name: string, language: Language): Promise<void>;
}

/** Shows the scenes one after another, on a throw-away server that holds the demo. */
export async function visitScenes({
  names,
  languages,
  deviceScaleFactor,
  onScene,
}: Session): Promise<void> {
  const stops: (() => Promise<unknown>)[] = [];
  try {
    const server = await startTestServer();
    stops.push(server.stop);
    const visitors = await gatherVisitors(server);
    const preview = await startPreview();
    stops.push(preview.stop);
    const browser = await chromium.launch({ executablePath: chromiumPath() });
    stops.push(() => browser.close());

    for (const language of languages) {
      const page = await browser.newPage({
        baseURL: preview.url,
        locale: language,
        timezoneId: 'Europe/Paris',
        viewport: { width: 390, height: 844 },
        deviceScaleFactor,
      });
      const show = tourOf(page, driveApp(page, server.url), visitors);
      for (const scene of picked(await demoScenes(visitors, language), names)) {
        console.log(`${language} ${scene.name}`);
        await show(scene);
        await onScene(page, scene.name, language);
      }
      await page.close();
    }
  } finally {
    for (const stop of stops.reverse()) await stop();
  }
}

function picked<Named extends { name: string }>(scenes: Named[], names: string[]): Named[] {
  const answersTo = ({ name }: Named, wanted: string): boolean =>
    `${name}.`.startsWith(`${wanted}.`);
  const unknown = names.find((name) => !scenes.some((scene) => answersTo(scene, name)));
  if (unknown) {
    const known = scenes.map(({ name }) => name).join(', ');
    throw new Error(`No screen is named ${unknown}. Choose among ${known}.`);
  }
  return scenes.filter(
    (scene) => names.length === 0 || names.some((name) => answersTo(scene, name)),
  );
}
