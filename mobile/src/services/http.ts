import { type ErrorBody, SECOND } from '@music-social/core';
import axios, { type AxiosRequestConfig } from 'axios';
import { serverUrl } from './adapters/serverUrl';

export type HttpRequest = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'data' | 'params' | 'timeout' | 'signal'
>;

/** The server's error body with its status. Status 0 means that no answer came. */
export interface Failure extends ErrorBody {
  status: number;
  [more: string]: unknown;
}

export type Outcome<Data = unknown> =
  { data: Data; error?: undefined } | { error: Failure; data?: undefined };

const UNREACHABLE: Failure = {
  status: 0,
  error: 'offline',
  message: "Couldn't reach the server. Check your signal and try again.",
};

export async function send<Data>(request: HttpRequest, token?: string): Promise<Outcome<Data>> {
  try {
    const { status, data } = await axios.request({
      baseURL: serverUrl(),
      timeout: 10 * SECOND,
      validateStatus: null,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // Left alone, axios labels an empty body, or a phone's upload, as a URL-encoded form.
        ...(request.data === undefined && { 'Content-Type': false }),
        ...(request.data instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
      ...request,
    });
    // Anything but our JSON came from something in between, such as a venue's Wi-Fi login page.
    if (status !== 204 && typeof data !== 'object') return { error: UNREACHABLE };
    return status < 300 ? { data: data || null } : { error: { ...data, status } };
  } catch {
    return { error: UNREACHABLE };
  }
}

/** Reads whatever a query, a mutation or `unwrap()` failed with. */
export function asFailure(error: unknown): Failure {
  const known = typeof error === 'object' && error !== null && 'status' in error && 'message' in error;
  return known
    ? (error as Failure)
    : { status: 500, error: 'unexpected', message: 'Something went wrong. Try again.' };
}
