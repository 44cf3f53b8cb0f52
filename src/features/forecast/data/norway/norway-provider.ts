import { z } from 'zod';

import {
  failureKindOf,
  sendGetRequest,
  type Reply,
  type Transport,
} from '@/features/forecast/data/http';
import { readNorwayReply } from '@/features/forecast/data/norway/read-reply';
import {
  ForecastFailure,
  type ForecastProvider,
} from '@/features/forecast/domain/forecast-provider';
import type { Position } from '@/features/places/domain/place';
import { DAY, HOUR, MINUTE, type Instant } from '@/lib/time';

const ENDPOINT = 'https://api.met.no/weatherapi/locationforecast/2.0/compact';
const LONGEST_EXPIRY_MS = HOUR;
const USUAL_EXPIRY_MS = 30 * MINUTE;

const receiptSchema = z.object({ expiresAt: z.number(), lastModified: z.string().optional() });

export function createNorwayProvider(transport: Transport): ForecastProvider {
  return {
    source: 'norway',
    async load({ position, now, held }) {
      const receipt = receiptSchema.safeParse(held?.receipt).data;
      // MET's terms forbid asking again before Expires, even when the user asks.
      if (receipt && now < receipt.expiresAt && receipt.expiresAt <= now + LONGEST_EXPIRY_MS) {
        return { hours: [], days: [], receipt };
      }

      const since = receipt?.lastModified;
      const reply = await sendGetRequest(
        transport,
        urlFor(position),
        since ? { 'If-Modified-Since': since } : {},
      );
      if (reply.status === 304 && held) {
        const expiresAt = expiryOf(reply, now) ?? now + USUAL_EXPIRY_MS;
        return { hours: [], days: [], receipt: { expiresAt, lastModified: since } };
      }
      if (reply.status === 203) console.warn('MET Norway is retiring this version of its API.');
      else if (reply.status !== 200) throw failureOf(reply, now);

      return {
        hours: readNorwayReply(reply.text),
        days: [],
        receipt: {
          expiresAt: expiryOf(reply, now) ?? now,
          lastModified: reply.headers.get('Last-Modified') ?? undefined,
        },
      };
    },
  };
}

// A fifth decimal earns a 403.
function urlFor({ lat, lon }: Position): string {
  return `${ENDPOINT}?lat=${Number(lat.toFixed(4))}&lon=${Number(lon.toFixed(4))}`;
}

function expiryOf({ headers }: Reply, now: Instant): Instant | undefined {
  const expires = Date.parse(headers.get('Expires') ?? '');
  return Number.isNaN(expires) ? undefined : Math.min(expires, now + LONGEST_EXPIRY_MS);
}

function failureOf({ status, headers }: Reply, now: Instant): ForecastFailure {
  const wait = Number(headers.get('Retry-After')) * 1000;
  return new ForecastFailure(
    failureKindOf(status),
    wait > 0 ? now + Math.min(wait, DAY) : undefined,
  );
}
