import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { BACKEND_URL } from '../platform/backend';
import { ApiError, toApiError } from './ApiError';

export const TIMEOUT_MS = 15_000;

/** Calls our own backend and nothing else, whatever address a request is given. */
export const createHttp = (): AxiosInstance =>
  axios.create({ baseURL: BACKEND_URL, allowAbsoluteUrls: false, timeout: TIMEOUT_MS });

/** Makes a call, and gives its validated reply or throws an `ApiError`. */
export async function call<Reply>(
  http: AxiosInstance,
  request: AxiosRequestConfig,
  replySchema: z.core.$ZodType<Reply>,
): Promise<Reply> {
  const { data } = await http.request<unknown>(request).catch((error: unknown) => {
    throw toApiError(error);
  });
  const reply = z.safeParse(replySchema, data);
  if (!reply.success) throw new ApiError('malformed');
  return reply.data;
}
