import type { z } from 'zod';

import { ForecastFailure, type FailureKind } from '@/features/forecast/domain/forecast-provider';

const TIMEOUT_MS = 8_000;
const MAX_REPLY_SIZE = 2_000_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type Transport = Readonly<{
  fetch: Fetch;
  /** Absent in a browser, where any header of ours needs a preflight that the providers lack. */
  userAgent?: string;
}>;

export type Reply = Readonly<{ status: number; headers: Headers; text: string }>;

/** One GET, with the timeout and size limit that every provider shares. Any status resolves. */
export async function sendGetRequest(
  { fetch, userAgent }: Transport,
  url: string,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const reply = fetchReply(fetch, url, {
      headers: userAgent ? { 'User-Agent': userAgent, ...headers } : {},
      credentials: 'omit',
      signal: controller.signal,
    });
    // On Android, an abort during the body download does not reject `response.text()`.
    return await Promise.race([reply, rejectOnAbort(controller.signal)]);
  } catch (error) {
    controller.abort();
    throw error instanceof ForecastFailure ? error : new ForecastFailure('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function fetchReply(fetch: Fetch, url: string, init: RequestInit): Promise<Reply> {
  const response = await fetch(url, init);
  refuseIfOversized(Number(response.headers.get('Content-Length')));
  const text = await response.text();
  refuseIfOversized(text.length);
  return { status: response.status, headers: response.headers, text };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new ForecastFailure('unreachable')));
  });
}

function refuseIfOversized(size: number): void {
  if (size > MAX_REPLY_SIZE) throw new ForecastFailure('unreadable');
}

export function failureKindOf(status: number): FailureKind {
  if (status === 429) return 'throttled';
  return status >= 400 && status < 500 && status !== 408 ? 'refused' : 'unavailable';
}

export function parseJson<Shape>(text: string, schema: z.ZodType<Shape>): Shape {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ForecastFailure('unreadable');
  }
}
