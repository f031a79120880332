// The one axios instance, and what its calls share.
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { BackendError, type Caller } from '../types/sync';
import { REFUSALS, TRANSACTION_HEADER, type Refusal } from '../types/syncWire';

/** An axios error holds the request, text and token included, so only its meaning is passed on. */
function refuse(error: unknown): never {
  const status = axios.isAxiosError(error) && error.response?.status;
  const refusal = (Object.keys(REFUSALS) as Refusal[]).find(
    name => REFUSALS[name] === status,
  );
  throw new BackendError(refusal ?? 'unreachable');
}

export function createHttp(address: string): AxiosInstance {
  const http = axios.create({ baseURL: address });
  http.interceptors.response.use(undefined, refuse);
  return http;
}

export const callOptions = (
  { token, transaction, signal }: Caller,
  contentType?: string,
): Pick<AxiosRequestConfig, 'signal' | 'headers'> => ({
  signal,
  headers: {
    Authorization: `Bearer ${token}`,
    [TRANSACTION_HEADER]: transaction,
    ...(contentType && { 'Content-Type': contentType }),
  },
});
