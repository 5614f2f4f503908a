import { create, isAxiosError, isCancel, type AxiosInstance } from 'axios';
import type { ErrorReply } from '@/models/wire';
import { BackendError } from './backendError';

const TIMEOUT_MS = 30_000;

function asBackendError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorReply> | null>(error) && !isCancel(error)) return error;
  const { response } = error;
  if (!response) return new BackendError("Can't reach the server.");
  // A proxy in front of the backend answers in its own words.
  const { message = `The server answered ${response.status}.`, error: code = null } = Object(response.data);
  return new BackendError(message, response.status, code);
}

/** Every failed call rejects with a `BackendError`. */
export function createHttp(baseURL: string, timeout: number = TIMEOUT_MS): AxiosInstance {
  const http = create({ baseURL, timeout });
  http.interceptors.response.use(undefined, (error) => Promise.reject(asBackendError(error)));
  return http;
}
