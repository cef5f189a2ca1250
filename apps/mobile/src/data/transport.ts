import { SECOND } from '@airline/domain/time';
import { language } from '@/i18n';
import { network } from '@/platform/network';
import { refreshToken } from '@/platform/refresh-token';
import { ApiError } from './api-error';
import { unanswered } from './connection';

export const READ_TIMEOUT = 15 * SECOND;
/** A write may wait on the airline and on a bank. */
const WRITE_TIMEOUT = 45 * SECOND;

/** Turns every way of getting no answer into an `ApiError`. */
export async function answerWithin<Answer>(
  limit: number,
  ask: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  const patience = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError('timeout'));
      patience.abort();
    }, limit);
  });
  try {
    return await Promise.race([ask(patience.signal), expiry]);
  } catch (error) {
    unanswered.set(unanswered.get() + 1);
    throw error instanceof ApiError ? error : new ApiError('offline');
  } finally {
    clearTimeout(timer);
  }
}

/** Sends a request, and leaves it unread so that it can be sent again. */
export async function send(request: Request, accessToken?: string): Promise<Response> {
  const { url, method } = request;
  const body = (await request.clone().text()) || undefined;
  const headers = new Headers({ ...refreshToken.headers, 'accept-language': language.get() });
  request.headers.forEach((value, name) => headers.set(name, value));
  if (accessToken) headers.set('authorization', `Bearer ${accessToken}`);
  return answerWithin(method === 'GET' ? READ_TIMEOUT : WRITE_TIMEOUT, async (signal) => {
    const response = await fetch(url, { ...network.requestOptions, method, headers, body, signal });
    const type = response.headers.get('content-type') ?? '';
    // The API never answers with a page; a Wi-Fi network's sign-in does.
    if (type.includes('html')) throw new ApiError('offline');
    if (!type.includes('json') || response.status === 304) return response;
    // The limit covers the body too, which can stall after the headers have come.
    return new Response(await response.text(), { status: response.status, headers: response.headers });
  });
}
