import type {
  ClientToServerEvents,
  ServerToClientEvents,
  Session,
  User,
} from '@railhead/contracts';
import {
  type AxiosInstance,
  type AxiosResponse,
  create as createAxios,
} from 'axios';
import { io, type Socket } from 'socket.io-client';

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** An axios instance for `/api` that resolves with every HTTP status. */
export function createHttpClient(
  serverUrl: string,
  token?: string
): AxiosInstance {
  return createAxios({
    baseURL: `${serverUrl}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    validateStatus: null,
  });
}

/** Returns the body of a successful response, and throws for a refusal. */
export function readBody<Body>({
  config,
  status,
  data,
}: AxiosResponse<Body>): Body {
  if (status < 300) return data;
  throw new Error(
    `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`
  );
}

/** A signed-in user of the public API, for demo data, tests and benchmarks. */
export class ApiSession {
  readonly serverUrl: string;
  readonly token: string;
  readonly user: User;
  readonly http: AxiosInstance;

  constructor(serverUrl: string, { token, user }: Session) {
    this.serverUrl = serverUrl;
    this.token = token;
    this.user = user;
    this.http = createHttpClient(serverUrl, token);
  }

  async getJson<Body>(path: string, params?: object): Promise<Body> {
    return readBody(await this.http.get<Body>(path, { params }));
  }

  async postJson<Body>(path: string, body: object = {}): Promise<Body> {
    return readBody(await this.http.post<Body>(path, body));
  }

  async patchJson<Body>(path: string, body: object): Promise<Body> {
    return readBody(await this.http.patch<Body>(path, body));
  }

  connectSocket({ reconnection = false } = {}): Promise<ClientSocket> {
    const socket: ClientSocket = io(this.serverUrl, {
      auth: { token: this.token },
      transports: ['websocket'],
      forceNew: true,
      reconnection,
    });
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
    });
  }
}

export function extractSignInCode(mailText: string): string {
  const code = /code is (\d{6})/.exec(mailText)?.[1];
  if (!code) throw new Error('mailText contains no sign-in code');
  return code;
}

/** Signs in by emailed code. `readCode` returns the newest code sent to `email`. */
export async function signInByCode(
  serverUrl: string,
  email: string,
  readCode: (email: string) => Promise<string> | string
): Promise<ApiSession> {
  const http = createHttpClient(serverUrl);
  readBody(await http.post('/auth/codes', { email }));
  const code = await readCode(email);
  return new ApiSession(
    serverUrl,
    readBody(await http.post<Session>('/auth/sessions', { email, code }))
  );
}
