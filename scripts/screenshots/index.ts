import { mkdir, writeFile } from 'node:fs/promises';
import { Command, Option } from 'commander';
import sharp from 'sharp';
import { photograph } from './camera';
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

function takeForReadme(): Promise<void> {
  return visitScenes({
    names: Object.keys(README_PICTURES),
    languages: ['fr'],
    deviceScaleFactor: 1.5,
    async onScene(page, name) {
      const variant = VARIANTS.find((known) => known.name === README_PICTURES[name]);
      if (!variant) return;
      const picture = sharp(await photograph(page, variant, { whole: false }));
      const small = await picture.png({ palette: true, effort: 10, dither: 0 }).toBuffer();
      await save(`docs/screens/${name.toLowerCase()}.png`, small);
    },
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
  .action((screens: string[], { variants, readme }: { variants: string[]; readme?: true }) =>
    readme ? takeForReadme() : takeForReview(screens, variants),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
