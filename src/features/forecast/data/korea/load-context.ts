import type { Gateway } from '@/features/forecast/data/korea/gateway/gateway';
import type { Receipt } from '@/features/forecast/data/korea/receipt';
import type { ForecastRequest } from '@/features/forecast/domain/forecast-provider';

/** What the parts of one load have in common. */
export type LoadContext = ForecastRequest & Readonly<{ gateway: Gateway; receipt: Receipt }>;
