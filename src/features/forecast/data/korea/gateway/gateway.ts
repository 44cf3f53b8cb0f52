import { sendGetRequest, type Transport } from '@/features/forecast/data/http';
import { acceptedText } from '@/features/forecast/data/korea/gateway/result';
import type { Instant } from '@/lib/time';

/** Gives the text of a successful reply, or null when the service has no data. */
export type Gateway = (operation: string, query: Record<string, string>) => Promise<string | null>;

/** data.go.kr, the one door to both KMA and AirKorea. */
export function openGateway(transport: Transport, serviceKey: string, now: Instant): Gateway {
  // The portal shows the key both plain and URL-encoded, and rejects one that is encoded twice.
  const key = serviceKey.includes('%') ? serviceKey : encodeURIComponent(serviceKey);
  return async (operation, query) => {
    const url = `https://apis.data.go.kr/${operation}?serviceKey=${key}&${new URLSearchParams(query)}`;
    return acceptedText(await sendGetRequest(transport, url), now);
  };
}
