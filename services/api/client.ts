import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from './ApiError';
import type { ErrorResponse } from '../../types/models';

export const READ_TIMEOUT_MS = 8_000;
const WRITE_TIMEOUT_MS = 30_000;

export interface ApiClientOptions {
  baseUrl: string;
  onConnectivityChange(isOffline: boolean): void;
}

export interface Credentials {
  loadToken(): Promise<string | null>;
  /** Aborts when the current session ends. */
  getAbortSignal(): AbortSignal;
  onRejected(): void;
}

function convertError(error: AxiosError<Partial<ErrorResponse> | undefined>): ApiError {
  if (!error.response) return new ApiError('offline', null, error.message);
  const { status, data, headers } = error.response;
  const retryAfterSeconds = Number(headers?.['retry-after']) || null;
  const message = data?.message ?? error.message;
  return new ApiError(data?.code ?? 'unknown', status, message, retryAfterSeconds);
}

/** A client that sends no token. Failures are `ApiError`s. */
export function createPublicClient({
  baseUrl,
  onConnectivityChange,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({ baseURL: baseUrl });
  client.interceptors.request.use((config) => {
    config.timeout ||= config.method === 'get' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      onConnectivityChange(false);
      return response;
    },
    (error: AxiosError<ErrorResponse> | ApiError) => {
      // A cancellation or a failure before the request was sent says nothing about the connection.
      if (error instanceof ApiError || error.code === axios.AxiosError.ERR_CANCELED) throw error;
      const apiError = convertError(error);
      onConnectivityChange(apiError.status === null || apiError.status >= 500);
      throw apiError;
    },
  );
  return client;
}

/**
 * A client for the signed-in user. Its requests are aborted when the session ends, so a late
 * response can neither reach the next user's cache nor sign that user out.
 */
export function createAuthenticatedClient(
  options: ApiClientOptions,
  credentials: Credentials,
): AxiosInstance {
  const client = createPublicClient(options);
  client.interceptors.request.use(async (config) => {
    config.signal = credentials.getAbortSignal();
    const token = await credentials.loadToken().catch((error: Error) => {
      throw new ApiError('unknown', null, `The session token could not be read: ${error.message}`);
    });
    if (token !== null) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (error instanceof ApiError && error.status === 401) credentials.onRejected();
    throw error;
  });
  return client;
}
