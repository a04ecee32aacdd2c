import { errorResponseSchema } from '@railhead/contracts';
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  HttpStatusCode,
} from 'axios';
import { err, ok, type Result, ResultAsync } from 'neverthrow';
import { z } from 'zod';

import {
  ApiError,
  type AppError,
  type AppResult,
  NetworkError,
  UnexpectedResponseError,
} from '../errors/app-error';

const REQUEST_TIMEOUT_MS = 10_000;
/** For files and alignments, which take minutes on a poor link. */
export const TRANSFER_TIMEOUT_MS = 300_000;

interface ApiClientOptions {
  readonly serverUrl: string;
  readonly token?: string;
  readonly onUnauthorized?: (error: ApiError) => void;
}

interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'params' | 'timeout' | 'signal' | 'responseType' | 'onUploadProgress'
> {
  readonly idempotencyKey?: string;
  /** JSON, or the `FormData` of an `UploadEncoder`. */
  readonly body?: unknown;
}

interface ApiRequest<Body> extends RequestOptions {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`. */
  readonly path: string;
  readonly responseSchema: z.ZodType<Body>;
}

/** Sends requests to the server and validates each response against its schema. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly onUnauthorized: ApiClientOptions['onUnauthorized'];

  constructor({ serverUrl, token, onUnauthorized }: ApiClientOptions) {
    this.onUnauthorized = onUnauthorized;
    this.http = createAxios({
      baseURL: `${serverUrl}/api`,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  getJson<Body>(
    path: string,
    responseSchema: z.ZodType<Body>,
    params?: object
  ): AppResult<Body> {
    return this.sendRequest({ method: 'GET', path, responseSchema, params });
  }

  /** For a CSV export. A refusal is still JSON, so `responseType` stays at its default. */
  getText(path: string, params?: object): AppResult<string> {
    return this.sendRequest({
      method: 'GET',
      path,
      params,
      responseSchema: z.string(),
      timeout: TRANSFER_TIMEOUT_MS,
    });
  }

  sendRequest<Body>({
    path,
    body,
    responseSchema,
    idempotencyKey,
    ...config
  }: ApiRequest<Body>): AppResult<Body> {
    const response = this.http.request({
      ...config,
      url: path,
      data: body,
      headers: { 'Idempotency-Key': idempotencyKey },
    });
    return ResultAsync.fromPromise(response, () => new NetworkError()).andThen(
      (received) => this.parseResponse(received, responseSchema)
    );
  }

  private parseResponse<Body>(
    { status, data }: AxiosResponse<unknown>,
    schema: z.ZodType<Body>
  ): Result<Body, AppError> {
    if (status < HttpStatusCode.MultipleChoices) {
      const body = schema.safeParse(data);
      return body.success
        ? ok(body.data)
        : err(new UnexpectedResponseError(status));
    }

    const refusal = errorResponseSchema.safeParse(data);
    if (!refusal.success) return err(new UnexpectedResponseError(status));
    const error = new ApiError(status, refusal.data);
    if (status === HttpStatusCode.Unauthorized) this.onUnauthorized?.(error);
    return err(error);
  }
}
