import { html } from '../../../platform/pages/page';

/** The colours, and what every page has: its header, menu and footer. */
export const FRAME = html`<style>
  :root {
    --edge: #748382;
    --tint: #dfebe9;
    --good: #0b5d38;
    --good-fill: #dcf6e7;
    --wait: #7d4300;
    --wait-fill: #fdf2cf;
    --bad: #a11d1d;
    --bad-fill: #fde6e6;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --edge: #6f8381;
      --tint: #1b3531;
      --good: #7fe2ad;
      --good-fill: #0a2b1b;
      --wait: #f6d26e;
      --wait-fill: #35230a;
      --bad: #f8acac;
      --bad-fill: #3a1111;
    }
  }
  body {
    overflow-wrap: break-word;
  }
  body:not(.alone) {
    display: grid;
    grid-template: auto 1fr auto / minmax(0, 1fr);
    min-height: 100dvh;
  }
  body > header {
    display: flex;
    flex-direction: column;
    gap: 0.75rem;
    padding: 0.75rem 1rem;
    font-size: 1rem;
    font-weight: 400;
  }
  main {
    display: flex;
    flex-direction: column;
    gap: 1rem;
    min-width: 0;
    max-width: 76rem;
    padding: 1rem 1rem 2rem;
  }
  body > footer {
    padding: 1rem;
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
  .alone main {
    max-width: 28rem;
    margin: 8vh auto 0;
  }
  .alone > footer {
    border: 0;
    background: none;
    text-align: center;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1,
  h2,
  dd,
  .card p {
    overflow-wrap: anywhere;
  }
  h1,
  h2 {
    font-weight: 600;
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  .brand b {
    margin-right: 0.25rem;
    font-size: 1.375rem;
  }
  .menu {
    display: flex;
    flex-wrap: wrap;
    gap: 0.125rem;
  }
  .menu svg {
    display: none;
    width: 1.25rem;
    fill: none;
    stroke: var(--accent);
    stroke-width: 1.75;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .menu a {
    display: flex;
    gap: 0.625rem;
    padding: 0.65rem 0.625rem;
    border-radius: 8px;
    color: var(--text);
    text-decoration: none;
  }
  .menu a:hover,
  .menu a[aria-current] {
    background: var(--tint);
    color: var(--accent);
  }
  [aria-current] {
    font-weight: 600;
  }
</style>`;
