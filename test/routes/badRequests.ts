import { encodeCursor } from '@server/platform/db/page';
import type { Route } from '@shared/api/route';
import { fieldsOf } from '../../dev/fixtures/fields';

/** Goes on the wire as it is, where no encoder would write it. */
class Raw {
  constructor(
    readonly json: string,
    readonly url = json,
  ) {}
}

const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

const WRONG_TYPES = [undefined, null, true, 7, 'x', [], [null, 'x'], { a: 1 }];
const TEXTS = [
  '',
  'a\0b',
  new Raw('"a\\ud800"', 'a%ED%A0%80'),
  `'"\\%_&|!:*(<b>{$1}\u202e😀`,
  'a\r\nb',
  '__proto__',
  'a'.repeat(5000),
  new Raw(nested(50_000), '%'),
];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 5e-324, new Raw('1e999'), new Raw('-1e999')];
const DAYS = ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '1900-01-01', '2199-12-31'];
const POSITIONS = [null, 'x', '\0', -1, 0.5, 1e308, '2027-02-30', '2027-01-01', {}];
const CURSORS = POSITIONS.flatMap((value) => [
  value,
  ...[1, 2, 3].map((length) => Array(length).fill(value)),
]).map(encodeCursor);

function valuesFor({ path, type, format, minimum, maximum, maxLength, maxItems, enum: choices }) {
  const name = path.at(-1);
  if (name === 'cursor') return [...TEXTS, ...CURSORS];
  if (name === 'period') return DAYS.map((day) => day.slice(0, 7));
  if (name === 'year') return DAYS.map((day) => day.slice(0, 4));
  if (name === 'timeZone') return [...TEXTS, 'Mars/Olympus', '+23:59', 'Pacific/Kiritimati'];
  if (format === 'date') return DAYS;
  if (format === 'date-time') return DAYS.map((day) => `${day}T23:59:59.999999999-23:59`);
  if (choices) return ['constructor'];
  if (type === 'array') return [Array((maxItems ?? 1000) + 1).fill('x')];
  if (type === 'string') return [...TEXTS, 'ﷺ'.repeat(maxLength ?? 1)];
  return type === 'integer' || type === 'number' ? [...NUMBERS, minimum, maximum] : [];
}

function withValue(holder, [key, ...rest], value) {
  const copy = typeof key === 'number' ? [...(holder ?? [])] : { ...holder };
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}

function jsonOf(body: unknown) {
  let raw = '';
  const json = JSON.stringify(body, (_key, value) => {
    if (!(value instanceof Raw)) return value;
    raw = value.json;
    return '<raw>';
  });
  return json.replace('"<raw>"', () => raw);
}

const FORM = 'multipart/form-data; boundary=b';
const part = (disposition: string, content: string | Buffer) =>
  Buffer.concat(
    [`--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`, content, '\r\n'].map(
      (piece) => Buffer.from(piece),
    ),
  );
const filePart = (content: string | Buffer, name = 'scan.pdf') =>
  part(`name="file"; filename="${name}"`, content);
const form = (...parts: Buffer[]) => Buffer.concat([...parts, Buffer.from('--b--\r\n')]);

function requestFor(route: Route, { params, query = {}, body, file }) {
  const escape = (value) => (value instanceof Raw ? value.url : encodeURIComponent(value));
  const pairs = Object.entries(query).flatMap(([name, given]) =>
    [given ?? []].flat().map((value) => `${name}=${escape(value)}`),
  );
  return {
    path: `${route.path.replace(/:(\w+)/g, (_, name) => escape(params[name]))}?${pairs.join('&')}`,
    headers: { 'content-type': file ? FORM : 'application/json' },
    body: file ? form(filePart(file.content)) : body && jsonOf(body),
  };
}

const BROKEN_JSON = [
  '{',
  'null',
  '[]',
  '"x"',
  '{"__proto__":{"a":1}}',
  Buffer.of(0xff, 0xfe, 0),
  nested(100_000),
  `${'{"a":'.repeat(40_000)}1${'}'.repeat(40_000)}`,
];
const BROKEN_FORMS = [
  () => '',
  () => 'x',
  () => form(),
  () => form(part('name="file"', 'text')),
  () => form(filePart('')),
  () => form(filePart('%PDF-1.7')),
  () => form(filePart(Buffer.of(0xff, 0xd8, 0xff, 0xe0, 0, 0))),
  (pdf) => filePart(pdf),
  (pdf) => form(filePart(pdf), filePart(pdf)),
  (pdf) => form(part('name="__proto__"; filename="a"', pdf)),
  (pdf) => form(...Array(500).fill(part('name="a"', 'b')), filePart(pdf)),
  ...['', 'a\0b', 'a%00b', '%ED%A0%80', '%', '../../a', 'é'.repeat(5000)].map(
    (name) => (pdf) => form(filePart(pdf, name)),
  ),
];
const BROKEN_HEADERS = [
  { 'accept-language': ';;,q=,*' },
  { 'accept-encoding': ';q=,,' },
  { authorization: 'Bearer ÿ%00' },
  { 'idempotency-key': 'ÿ'.repeat(5000) },
  ...['text/plain', 'application/xml', 'multipart/form-data', FORM, ';'].map((type) => ({
    'content-type': type,
  })),
];

/** Each takes a valid input for the route, and gives a request with one thing wrong or extreme. */
export function spoilersFor(route: Route) {
  const ofFields = ['params', 'query', 'body'].flatMap((place) =>
    fieldsOf(route[place]).flatMap((field) =>
      [...(place === 'params' ? [] : WRONG_TYPES), ...valuesFor(field)].map(
        (value) => (input) => requestFor(route, withValue(input, [place, ...field.path], value)),
      ),
    ),
  );
  const ofHeaders = BROKEN_HEADERS.map((broken) => (input) => {
    const request = requestFor(route, input);
    return { ...request, headers: { ...request.headers, ...broken } };
  });
  const bodies = route.upload ? BROKEN_FORMS : BROKEN_JSON.map((body) => () => body);
  const ofBodies = bodies.map((bodyOf) => (input) => ({
    ...requestFor(route, input),
    body: bodyOf(input.file?.content),
  }));
  return route.body || route.upload ? [...ofFields, ...ofBodies, ...ofHeaders] : ofFields;
}
