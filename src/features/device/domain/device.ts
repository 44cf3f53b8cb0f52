import type { Instant } from '@/lib/time';

export type Unsubscribe = () => void;

export type PhoneTime = Readonly<{ now: Instant; phoneZone: string }>;

export type Clock = Readonly<{
  now: () => Instant;
  /** The phone's own zone. */
  timeZone: () => string;
  /** Calls back several times a minute. */
  onTick: (listener: () => void) => Unsubscribe;
}>;

export type Connectivity = Readonly<{
  isOnline: () => Promise<boolean>;
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}>;
