import { html } from '../../../platform/pages/page';

export const PARTS = html`<style>
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.5rem;
  }
  .spread {
    justify-content: space-between;
  }
  section,
  .stack,
  .card {
    display: flex;
    flex-direction: column;
    gap: 0.75rem;
  }
  main > section {
    margin-top: 0.5rem;
  }
  .card,
  .empty {
    padding: 1rem;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }
  .card img {
    align-self: start;
    max-width: 100%;
    max-height: 70vh;
    border-radius: 8px;
  }
  .empty {
    padding: 2rem 1rem;
    color: var(--muted);
    text-align: center;
  }
  .unseen {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  button,
  .button,
  ::file-selector-button {
    display: inline-block;
    width: auto;
    min-height: 44px;
    margin: 0;
    padding: 0.6rem 1rem;
    border: 1px solid var(--edge);
    border-radius: 8px;
    background: var(--page);
    color: var(--accent);
    font: inherit;
    font-weight: 500;
  }
  button:hover,
  .button:hover,
  .chip:hover {
    filter: brightness(0.94);
  }
  .primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--page);
  }
  .danger {
    border-color: var(--bad);
    color: var(--bad);
  }
  .chip {
    padding: 0.6rem 0.875rem;
    border: 1px solid var(--border);
    border-radius: 99px;
    background: var(--surface);
    color: var(--text);
    font-size: 0.9375rem;
    text-decoration: none;
    white-space: nowrap;
  }
  .chip[aria-current] {
    border-color: var(--accent);
    background: var(--tint);
    color: var(--accent);
  }
  .badge,
  .note {
    background: var(--tint);
    color: var(--accent);
  }
  .badge {
    display: inline-block;
    padding: 0.125rem 0.5rem;
    border-radius: 6px;
    font-size: 0.8125rem;
    font-weight: 600;
  }
  .note {
    padding: 0.75rem 1rem;
    border: 1px solid;
    border-radius: 8px;
  }
  .good {
    background: var(--good-fill);
    color: var(--good);
  }
  .wait {
    background: var(--wait-fill);
    color: var(--wait);
  }
  .bad {
    background: var(--bad-fill);
    color: var(--bad);
  }
  .quiet {
    background: var(--border);
    color: var(--text);
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 0.75rem 2.5rem;
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
  }
  dd {
    max-width: 46rem;
    white-space: pre-line;
  }
  progress {
    width: 100%;
    height: 1.5rem;
    accent-color: var(--accent);
  }
</style>`;
