import { html } from '../../../platform/pages/page';

export const FORMS = html`<style>
  .fields {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
    gap: 0.875rem 1rem;
  }
  .field {
    display: flex;
    flex-direction: column;
    gap: 0.25rem;
    min-width: 0;
  }
  .wide {
    grid-column: 1 / -1;
    width: 100%;
  }
  .filters {
    align-items: end;
  }
  .filters .field {
    flex: 1 1 9.5rem;
    max-width: 22rem;
  }
  label {
    font-size: 0.9375rem;
    font-weight: 500;
  }
  input,
  select,
  textarea {
    width: 100%;
    min-height: 44px;
    padding: 0.5rem 0.75rem;
    border: 1px solid var(--edge);
    border-radius: 8px;
    background: var(--page);
    color: inherit;
    font: inherit;
  }
  [type='checkbox'] {
    flex: none;
    width: 1.5rem;
    height: 1.5rem;
    min-height: 0;
    margin: 0;
    accent-color: var(--accent);
    vertical-align: middle;
  }
  [type='file'] {
    padding: 2.5rem 1rem;
    border: 2px dashed var(--edge);
    cursor: pointer;
  }
  ::file-selector-button {
    margin-right: 0.75rem;
  }
  .tick {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    min-height: 44px;
    margin-right: 1rem;
  }
  [aria-invalid='true'] {
    border: 2px solid var(--bad);
  }
  .fault {
    color: var(--bad);
    font-size: 0.9rem;
  }
  [popover] {
    width: min(36rem, 100vw - 2rem);
    max-height: calc(100dvh - 2rem);
    padding: 1.25rem;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--page);
    color: inherit;
    font-size: 1rem;
    text-align: left;
  }
  /* A click beside an open form closes it, and must not also press a button behind it. */
  body:has(:popover-open) {
    pointer-events: none;
  }
  :popover-open {
    pointer-events: auto;
  }
  ::backdrop {
    background: #0008;
  }
</style>`;
