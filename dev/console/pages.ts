import { escapeUTF8 as escape } from 'entities';
import type { RunRow } from '../agency/payrollRuns/run';
import type { ReceivedMail } from '../inbox';

const HEAD = `<!doctype html><html lang="en"><title>Jalon dev console</title><link rel="icon" href="data:,"><style>
  body { margin: 0; font: 15px/1.4 system-ui, sans-serif; color: #131c1b }
  main { display: grid; grid-template-columns: 3fr 2fr; gap: 24px; padding: 0 24px }
  h1 { color: #0a6b62; font-size: 22px } h2 { font-size: 17px; margin: 20px 0 8px; scroll-margin-top: 120px }
  iframe { position: sticky; top: 0; width: 100%; height: 100vh; border: 0 }
  article { margin-bottom: 8px; padding: 10px 14px; border: 1px solid #dae1e0; border-radius: 12px; background: #f5f7f7 }
  form { display: flex; flex-wrap: wrap; align-items: center; gap: 6px } form span { flex: 1 1 220px }
  button { padding: 8px 12px; border: 1px solid #748382; border-radius: 8px; background: #fff; color: #0a6b62; font: inherit; cursor: pointer }
  pre { margin: 6px 0 0; white-space: pre-wrap; overflow-wrap: anywhere; font: inherit } small { color: #566564 }
  [role=status] { position: sticky; top: 8px; border-color: #efc85a; background: #fdf2cf }
</style>`;

export function consolePage(runs: { title: string; rows: RunRow[] }[], said?: string): string {
  const sections = runs.map(({ title, rows }) => {
    const listed = rows.map((row) => rowHtml(title, row)).join('');
    return `<h2 id="${encodeURIComponent(title)}">${escape(title)}</h2>${listed || '<small>Nothing is waiting.</small>'}`;
  });
  const status = said ? `<article role="status">${escape(said)}</article>` : '';
  return `${HEAD}<main><div><h1>Pretend payroll software</h1>${status}${sections.join('')}</div>
    <iframe title="Inbox" src="/inbox"></iframe></main>`;
}

function rowHtml(run: string, { id, label, actions }: RunRow): string {
  const buttons = Object.keys(actions).map((action) => {
    const target = `/act?${new URLSearchParams({ run, row: id, action })}`;
    return `<button formaction="${escape(target)}">${escape(action)}</button>`;
  });
  return `<article><form method="post"><span>${escape(label)}</span>${buttons.join('')}</form></article>`;
}

export function inboxPage(messages: ReceivedMail[]): string {
  const listed = messages
    .slice(-30)
    .reverse()
    .map(
      ({
        to,
        subject,
        text,
        at,
      }) => `<article><small>${escape(to)} · ${at.toLocaleTimeString('en-GB')}</small>
      <br><b>${escape(subject)}</b><pre>${escape(text)}</pre></article>`,
    );
  return `${HEAD}<meta http-equiv="refresh" content="4"><h1>Inbox</h1>${listed.join('') || '<small>No mail yet.</small>'}`;
}
