import { html } from '../../platform/pages/page';

/** Comes after the style of every page, whose colours it uses. */
export const DESK_STYLE = html`<style>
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

  .table {
    position: relative;
    overflow-x: auto;
    border: 1px solid var(--border);
    border-radius: 12px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 0.9375rem;
  }
  th {
    background: var(--surface);
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 500;
    text-align: left;
  }
  th,
  td {
    padding: 0.625rem 0.875rem;
  }
  tbody tr {
    border-top: 1px solid var(--border);
  }
  td .badge {
    white-space: nowrap;
  }
  td a {
    font-weight: 500;
  }

  @media (max-width: 44rem) {
    .menu {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
      font-size: 0.9375rem;
    }
    .menu a {
      justify-content: center;
      padding-inline: 0;
    }
    main .row > :is(form, button, .button, .row:has(.button)) {
      flex-grow: 1;
    }
    .rail {
      flex-wrap: nowrap;
      overflow-x: auto;
      margin: 0 -1rem;
      padding: 0.25rem 1rem;
      white-space: nowrap;
    }
    thead,
    td:empty {
      display: none;
    }
    tbody tr {
      display: block;
      padding: 0.625rem 0;
    }
    tbody tr:first-child {
      border: 0;
    }
    td {
      display: flex;
      align-items: baseline;
      gap: 0.75rem;
      padding: 0.2rem 0.875rem;
      overflow-wrap: anywhere;
    }
    td[data-label]::before {
      flex: 0 0 6.5rem;
      color: var(--muted);
      font-size: 0.875rem;
      content: attr(data-label);
    }
  }
  @media (min-width: 60rem) {
    body:not(.alone) {
      padding-left: 15rem;
    }
    body:not(.alone) > header {
      position: fixed;
      inset: 0 auto 0 0;
      width: 15rem;
      padding: 1.5rem 1rem 11rem;
      overflow-y: auto;
      border-right: 1px solid var(--border);
    }
    body:not(.alone) > footer {
      position: fixed;
      bottom: 0;
      left: 0;
      width: calc(15rem - 1px);
    }
    .brand {
      padding: 0 0.625rem;
    }
    .brand b {
      display: block;
    }
    .menu {
      flex-flow: column;
    }
    main {
      padding: 1.5rem 2rem 3rem;
    }
    .menu svg {
      display: block;
    }
    td button {
      white-space: nowrap;
    }
    td .row {
      flex-wrap: nowrap;
      justify-content: end;
    }
  }
</style>`;
