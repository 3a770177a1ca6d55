import { html } from '@remix-run/html-template';

/** The values of LOOK.md. Plain elements are styled, so most pages need no class. */
export const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --page: #fff;
    --surface: #f5f7f7;
    --border: #dae1e0;
    --text: #131c1b;
    --muted: #566564;
    --accent: #0a6b62;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #0b1211;
      --surface: #141d1c;
      --border: #2b3937;
      --text: #edf3f2;
      --muted: #9db0ae;
      --accent: #4fd0c0;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  body > header,
  main {
    padding: 1rem max(1rem, 50% - 18rem);
  }
  body > header {
    border-bottom: 1px solid var(--border);
    background: var(--surface);
    color: var(--accent);
    font-size: 1.25rem;
    font-weight: 700;
  }
  h1 {
    margin: 0.5rem 0;
    font-size: 1.5rem;
    font-weight: 500;
    line-height: 1.25;
  }
  h2 {
    margin: 1.5rem 0 0.5rem;
    font-size: 1.125rem;
    font-weight: 500;
  }
  p {
    margin: 0.5rem 0;
  }
  a {
    color: var(--accent);
  }
  button,
  .button {
    display: block;
    width: 100%;
    margin: 1rem 0;
    padding: 0.8rem;
    border: 0;
    border-radius: 8px;
    background: var(--accent);
    color: var(--page);
    font: inherit;
    font-weight: 500;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button.quiet {
    border: 1px solid var(--border);
    background: none;
    color: var(--accent);
  }
  dl {
    padding: 0.875rem;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }
  dd {
    margin: 0;
    font-weight: 500;
  }
  dd + dt {
    margin-top: 0.75rem;
  }
  dt,
  .muted {
    color: var(--muted);
    font-size: 0.9rem;
  }
  .related {
    margin-top: 2rem;
    border-top: 1px solid var(--border);
  }
  .related a {
    display: block;
    padding: 0.8rem 0;
  }
  .typed {
    white-space: pre-line;
  }
</style>`;
