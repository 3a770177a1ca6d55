import { randomUUID } from 'node:crypto';
import type { Field } from '../../platform/pages/field';
import { html, type SafeHtml } from '../../platform/pages/page';
import type { Visit } from './route';

interface FieldState {
  fault?: string;
  focused?: boolean;
  /** Says so beside the label, where most fields are required. */
  optional?: boolean;
}

export function fieldMarkup(
  ctx: Visit,
  field: Field,
  { fault, focused, optional }: FieldState = {},
): SafeHtml {
  const { say } = ctx;
  const { name, type, label, hint } = field;
  if (type === 'checkbox') {
    return html`<label class="tick wide"
      ><input type="checkbox" name="${name}" ${field.value ? 'checked' : ''} />${say(label)}</label
    >`;
  }
  // A page may hold the same form many times.
  const id = randomUUID();
  const help = fault ?? (hint && say(hint));
  const attributes = html`id="${id}" name="${name}" aria-invalid="${Boolean(fault)}"
  ${help ? html`aria-describedby="${id}-help"` : null} ${field.required ? 'required' : ''}
  ${focused ? 'autofocus' : ''}`;

  return html`<div class="field ${type === 'lines' || type === 'file' ? 'wide' : ''}">
    <div>
      <label for="${id}">${say(label)}</label>
      ${optional ? html`<span class="muted">${say({ fr: '(facultatif)', en: '(optional)' })}</span>` : null}
    </div>
    ${control(ctx, field, id, attributes)}
    ${help ? html`<p id="${id}-help" class="${fault ? 'fault' : 'muted'}">${help}</p>` : null}
  </div>`;
}

function control({ say }: Visit, field: Field, id: string, attributes: SafeHtml): SafeHtml {
  const { type = 'text', value, options, suggestions, autocomplete = 'off' } = field;
  if (options) {
    return html`<select ${attributes}>
      ${options.map(([choice, label]) => html`<option value="${choice}" ${choice === value ? 'selected' : ''}>${say(label)}</option>`)}
    </select>`;
  }
  if (type === 'lines') return html`<textarea ${attributes} rows="5">${value}</textarea>`;
  if (type === 'file')
    return html`<input type="file" ${attributes} ${field.multiple ? 'multiple' : ''} />`;
  if (suggestions) {
    return html`<input ${attributes} value="${value}" list="${id}-list" autocomplete="off" />
      <datalist id="${id}-list">
        ${suggestions.map((one) => html`<option value="${one}"></option>`)}
      </datalist>`;
  }
  return html`<input
    type="${type}"
    ${attributes}
    value="${value}"
    autocomplete="${autocomplete}"
  />`;
}

export function hiddenFields(values: Partial<Record<string, string>>): SafeHtml[] {
  return Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}
