import { isAxiosError } from 'axios';
import * as z from 'zod';

const MESSAGES = {
  offline: 'Stezhka could not be reached. Check your connection.',
  timeout: 'Stezhka took too long to answer.',
  server: 'Something went wrong on our side.',
  unauthorized: 'Please sign in again.',
  rejected: 'Stezhka refused the request.',
  malformed: 'Stezhka sent something that this version of the app cannot read.',
};

/** Every way in which a call to the backend fails. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: keyof typeof MESSAGES,
    message: string = MESSAGES[kind],
  ) {
    super(message);
  }
}

const refusalSchema = z.object({ message: z.string().min(1) });

/** Keeps nothing of an axios error but its kind, as the error holds the request's tokens. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response, code } = error;
  if (!response)
    return new ApiError(code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  if (response.status >= 500) return new ApiError('server');
  const message = refusalSchema.safeParse(response.data).data?.message;
  // Too many requests: like a fault of the server's, it passes.
  if (response.status === 429) return new ApiError('server', message);
  return new ApiError(response.status === 401 ? 'unauthorized' : 'rejected', message);
}
