import { decodeHTML } from 'entities';
import { convert } from 'html-to-text';

export interface DeskAnswer {
  status: number;
  /** Where the redirects ended. */
  path: string;
  headers: Headers;
  bytes: Buffer;
  html: string;
  /** What the page reads as, on one line. */
  text(): string;
}

type FormValues = Record<string, string | string[] | File | File[]>;

/** The desk over plain HTTP, with a browser's cookies. */
export interface DeskClient {
  cookies: Map<string, string>;
  get(path: string): Promise<DeskAnswer>;
  /** Sends these values with a valid CSRF token, unless they hold a `_csrf` of their own. */
  post(path: string, values?: FormValues): Promise<DeskAnswer>;
  /** Sends a page's first form whose address holds `target`, with the values that it was shown with. */
  submit(page: DeskAnswer, target: string, values?: FormValues): Promise<DeskAnswer>;
}

export function deskClient(url: string, headers: Record<string, string> = {}): DeskClient {
  const cookies = new Map<string, string>();

  async function request(path: string, body?: FormData | URLSearchParams): Promise<DeskAnswer> {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      body,
      redirect: 'manual',
      headers: { cookie, 'accept-language': 'en', ...headers },
    });
    for (const set of response.headers.getSetCookie()) {
      const [, name = '', value] = /^(.*?)=([^;]*)/.exec(set)!;
      if (value) cookies.set(name, value);
      else cookies.delete(name);
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 303) return request(response.headers.get('location')!);
    const html = bytes.toString();
    return {
      status: response.status,
      path,
      headers: response.headers,
      bytes,
      html,
      text: () => textOf(html),
    };
  }

  return {
    cookies,
    get: (path) => request(path),
    async post(path, values = {}) {
      const { _csrf = '' } = valuesIn((await request('/desk/new-offer')).html);
      return request(path, bodyOf({ _csrf, ...values }));
    },
    submit({ html }, target, values = {}) {
      const forms = [...html.matchAll(/<form[^>]*action="([^"]*)"(.*?)<\/form>/gs)];
      const [, action, inside = ''] = forms.find((form) => form[1]!.includes(target)) ?? [];
      if (!action) throw new Error(`The page has no form for ${target}: ${textOf(html)}`);
      return request(decodeHTML(action), bodyOf({ ...valuesIn(inside), ...values }));
    },
  };
}

export async function signInToDesk(
  url: string,
  email: string,
  nextCode: (to: string) => Promise<string>,
): Promise<DeskClient> {
  const client = deskClient(url);
  const asked = await client.post('/desk/sign-in', { email });
  await client.submit(asked, '/code', { code: await nextCode(email) });
  return client;
}

function valuesIn(html: string): Record<string, string> {
  const inputs = [...html.matchAll(/<input[^>]*name="([^"]*)"[^>]*value="([^"]*)"/g)];
  return Object.fromEntries(inputs.map(([, name, value]) => [name, decodeHTML(value!)]));
}

function bodyOf(values: FormValues): FormData | URLSearchParams {
  const pairs = Object.entries(values).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, one] as const),
  );
  if (pairs.every(([, value]) => typeof value === 'string'))
    return new URLSearchParams(pairs as [string, string][]);
  const form = new FormData();
  for (const [name, value] of pairs) form.append(name, value);
  return form;
}

function textOf(html: string): string {
  const selectors = ['a', 'h1', 'h2', 'td', 'th', 'span', 'button'].map((selector) => ({
    selector,
    format: 'block',
  }));
  return convert(html, { selectors, baseElements: { selectors: ['main'] } }).replace(/\s+/g, ' ');
}
