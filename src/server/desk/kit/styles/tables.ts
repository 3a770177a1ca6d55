import { html } from '../../../platform/pages/page';

export const TABLES = html`<style>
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
</style>`;
