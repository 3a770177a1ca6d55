import type { Translated } from '@shared/language';
import type { Importer } from '../../platform/imports';
import { html } from '../../platform/pages/page';
import { badge, card, heading, hint, note, type Markup } from '../kit/parts';
import type { DeskContext } from '../kit/route';
import { isPdf } from './steps';
import type { ImportRow } from './tables';

const TRYING = { fr: 'Étape 1 sur 2 : vérification', en: 'Step 1 of 2: checking' };
const IMPORTING = { fr: 'Étape 2 sur 2 : import', en: 'Step 2 of 2: importing' };
const TO_CONFIRM = {
  fr: 'Rien n’est encore importé : vous devrez confirmer à la fin.',
  en: 'Nothing is imported yet: you will have to confirm at the end.',
};
const MAY_LEAVE = {
  fr: 'Cette page se met à jour toute seule. Vous pouvez la quitter, et la retrouver sous Fichiers.',
  en: 'This page updates by itself. You can leave it, and find it again under Files.',
};

export function progressCard(
  ctx: DeskContext,
  dropped: ImportRow,
  importer: Importer | undefined,
): Markup {
  const { say } = ctx;
  const { stage, rowsDone, rowCount } = dropped;
  const title = stage === 'trying' ? TRYING : IMPORTING;
  return card(
    heading(ctx, title),
    html`<progress
      aria-label="${say(title)}"
      ${rowCount ? html`max="${rowCount}" value="${rowsDone}"` : null}
    ></progress>`,
    html`<div class="row spread">
      <p>${say(howFar(ctx, dropped))}</p>
      ${importer ? badge(say(importer.title)) : null}
    </div>`,
    stage === 'trying' ? note(say(TO_CONFIRM), 'wait') : null,
    hint(ctx, MAY_LEAVE),
  );
}

function howFar({ format }: DeskContext, { fileName, rowsDone, rowCount }: ImportRow): Translated {
  if (!rowCount) return { fr: 'Ouverture du fichier…', en: 'Opening the file…' };
  const [done, all] = [format.number(rowsDone), format.number(rowCount)];
  return isPdf(fileName)
    ? { fr: `Page ${done} sur ${all}`, en: `Page ${done} of ${all}` }
    : { fr: `Ligne ${done} sur ${all}`, en: `Row ${done} of ${all}` };
}
