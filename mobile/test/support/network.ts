import { File } from 'expo-file-system';
import { once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// React Native's own XMLHttpRequest and FormData, over a native side that reaches the real server.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

const BOUNDARY = 'boundary-between-parts';
const calls = new Map<number, ClientRequest>();

// An answer that came after a file's last test would crash the process, and jest would run the
// next file again, on an account that is no longer new.
let over = false;
afterAll(() => {
  over = true;
});

/** Android hands headers over as pairs, and iOS as an object. */
const pairsOf = (headers) => (Array.isArray(headers) ? headers : Object.entries(headers));

function multipart(parts) {
  const chunks = parts.flatMap(({ headers, uri }) => [
    `--${BOUNDARY}\r\n`,
    ...pairsOf(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    new File(uri).bytesSync(),
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

function send(id: number, { method, url, headers, data, responseType }) {
  const emit = (event: string, ...args) => over || DeviceEventEmitter.emit(event, [id, ...args]);
  const call = request(url, {
    method,
    headers: Object.fromEntries(pairsOf(headers)),
    agent: false,
  });
  calls.set(id, call);
  call.on('error', ({ message }) => emit('didCompleteNetworkResponse', message, false));
  call.on('response', async (response) => {
    const body = await buffer(response).catch(() => null);
    if (!body) return;
    emit('didReceiveNetworkResponse', response.statusCode, response.headers, url);
    emit('didReceiveNetworkData', body.toString(responseType === 'base64' ? 'base64' : 'utf8'));
    emit('didCompleteNetworkResponse', null, false);
  });
  if (!data.formData) return call.end(data.string);
  // As on Android, a type set by the caller is kept, right or wrong.
  const type = call.getHeader('content-type') ?? 'multipart/form-data';
  call.setHeader('content-type', `${type}; boundary=${BOUNDARY}`).end(multipart(data.formData));
}

NativeModules.Networking.abortRequest = (id: number) => calls.get(id)?.destroy();
NativeModules.Networking.sendRequest = Platform.select({
  android: (method, url, id, headers, data, responseType) =>
    send(id, { method, url, headers, data, responseType }),
  ios: (query, onCreated) => {
    const id = calls.size + 1;
    send(id, query);
    onCreated(id);
  },
});

// Expo's own `fetch`, which hands a body over as it arrives.
Object.assign(globalThis.expo.modules.ExpoFetchModule, {
  NativeRequest: class {
    call?: ClientRequest;
    response;

    constructor(response) {
      this.response = response;
    }

    async start(url: string, { method, headers }) {
      this.call = request(url, { method, headers: Object.fromEntries(headers), agent: false });
      const [answer] = await once(this.call.end(), 'response');
      Object.defineProperty(this.response, 'status', { value: answer.statusCode });
      this.response.startStreaming = () => {
        answer.on('data', (chunk) =>
          this.response.emit('didReceiveResponseData', new Uint8Array(chunk)),
        );
        answer.on('end', () => this.response.emit('didComplete'));
      };
    }

    cancel() {
      this.call?.destroy();
    }
  },
});
