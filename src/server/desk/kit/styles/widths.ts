import { html } from '../../../platform/pages/page';

/** What changes on a phone, and on a laptop. */
export const WIDTHS = html`<style>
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
