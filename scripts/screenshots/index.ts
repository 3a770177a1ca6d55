import { mkdir, writeFile } from 'node:fs/promises';
import { Command, Option } from 'commander';
import sharp from 'sharp';
import { LANGUAGES } from '@shared/language';
import { photograph } from './camera';
import { visitDesk } from './desk';
import { visitScenes } from './session';
import { VARIANTS } from './variants';

/** Together they have each theme, language, width and text size. */
const USUAL_VARIANTS = ['light-fr-390', 'dark-en-320', 'light-fr-320-large'];

const README_PICTURES: Record<string, string> = {
  Search: 'light-fr-390',
  Documents: 'light-fr-390',
  Work: 'light-fr-390',
  Statement: 'light-fr-390',
  'Work.shortfall': 'dark-fr-390',
};

async function save(path: string, picture: Buffer): Promise<void> {
  const file = new URL(`../../${path}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, picture);
}

function takeForReview(names: string[], variantNames: string[]): Promise<void> {
  const variants = VARIANTS.filter(({ name }) => variantNames.includes(name));
  return visitScenes({
    names,
    languages: [...new Set(variants.map(({ language }) => language))],
    deviceScaleFactor: 1,
    async onScene(page, name, language) {
      for (const variant of variants.filter((wanted) => wanted.language === language)) {
        const picture = await photograph(page, variant, { whole: true });
        await save(`screenshots/${variant.name}/${name}.png`, picture);
      }
    },
  });
}

function takeDesk(): Promise<void> {
  return visitDesk(LANGUAGES, async (page, name, language) => {
    for (const width of [390, 1280]) {
      await page.setViewportSize({ width, height: 800 });
      await save(
        `screenshots/desk-${language}-${width}/${name}.png`,
        await page.screenshot({ fullPage: true }),
      );
    }
  });
}

async function saveForReadme(name: string, picture: Buffer): Promise<void> {
  const small = await sharp(picture).png({ palette: true, effort: 10, dither: 0 }).toBuffer();
  await save(`docs/screens/${name.toLowerCase()}.png`, small);
}

async function takeForReadme(): Promise<void> {
  await visitScenes({
    names: Object.keys(README_PICTURES),
    languages: ['fr'],
    deviceScaleFactor: 1.5,
    async onScene(page, name) {
      const variant = VARIANTS.find((known) => known.name === README_PICTURES[name]);
      if (!variant) return;
      await saveForReadme(name, await photograph(page, variant, { whole: false }));
    },
  });
  await visitDesk(['fr'], async (page, name) => {
    if (name === 'queue') await saveForReadme('desk', await page.screenshot());
  });
}

const program = new Command('screenshots')
  .description('Takes a picture of each screen and state, into screenshots/<variant>/')
  .argument('[screens...]', 'such as Advances or Advances.ask; all of them by default')
  .addOption(
    new Option('--variants <names...>', 'theme, language, width and text size')
      .choices(VARIANTS.map(({ name }) => name))
      .default(USUAL_VARIANTS),
  )
  .addOption(new Option('--readme', 'refresh docs/screens/ instead').conflicts('variants'))
  .addOption(
    new Option('--desk', 'take the desk’s pages instead').conflicts(['variants', 'readme']),
  )
  .action(
    (
      screens: string[],
      { variants, readme, desk }: { variants: string[]; readme?: true; desk?: true },
    ) => {
      if (desk) return takeDesk();
      return readme ? takeForReadme() : takeForReview(screens, variants);
    },
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
