import { advise } from '@/features/advice/domain/advise';
import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import type { Followed } from '@/features/advice/domain/situation';
import { listOutfitsByTime, type Slot } from '@/features/advice/domain/slots';
import { wordAdvice } from '@/features/advice/domain/wording';
import type { PhoneTime } from '@/features/device/domain/device';
import type { Condition } from '@/features/forecast/domain/condition';
import { trustedUntil } from '@/features/forecast/domain/freshness';
import { presentReading } from '@/features/forecast/domain/timeline';
import { copy } from '@/localization/copy';
import { dotted, formatDegrees, formatUpdated, spoken } from '@/localization/format';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

export type WidgetAdvice = Readonly<{
  kind: 'advice';
  temperature: string;
  feelsLike: string;
  sky: Readonly<{ condition: Condition; isNight: boolean }> | false;
  level: OutfitLevel;
  outfit: string;
  /** The time that `outfit` applies to, such as "Wear at 8 AM". */
  outfitTime: string;
  /** "Now: Cardigan" if that differs from `outfit`, and "Rain unknown". Otherwise empty. */
  note: string;
  /** "Rain from 3 PM" when an umbrella is advised, otherwise empty. */
  rain: string;
  bring: string;
  slots: readonly Slot[];
}>;

/** Everything a widget shows. It holds no null or undefined, which iOS cannot store. */
export type WidgetModel = Readonly<{ place: string; updated: string; spoken: string }> &
  (WidgetAdvice | Readonly<{ kind: 'message'; message: string }>);

export function buildWidgetModel(followed: Followed | undefined, time: PhoneTime): WidgetModel {
  if (!followed) return messageModel(copy.appName, copy.widgets.noPlace, '');
  const { situation } = followed;
  const place = followed.place.name;
  if (!situation) return messageModel(place, copy.widgets.outdated, '');

  const { now, phoneZone } = time;
  const { forecast, settings } = situation;
  const updated = formatUpdated(forecast.fetchedAt, now, phoneZone);
  const present = presentReading(forecast.hours, now);
  const advice = now < trustedUntil(forecast) && advise(situation, 'today', now);
  if (!present || !advice) return messageModel(place, copy.widgets.outdated, updated);

  const words = wordAdvice(advice, situation);
  const temperature = formatDegrees(present.tempC, settings.unit);
  const things = dotted(...words.bring.map((line) => line.title));
  return {
    kind: 'advice',
    place,
    updated,
    spoken: spoken(`${place}, ${temperature}`, ...words.summary, updated),
    temperature,
    feelsLike: copy.advice.feelsLike(formatDegrees(present.feelsLikeC, settings.unit)),
    sky: present.symbol !== null && { condition: present.symbol, isNight: present.isNight },
    level: words.level,
    outfit: words.outfit,
    outfitTime: words.when,
    note: dotted(words.notes.find(({ kind }) => kind === 'now')?.title, words.rainUnknown),
    rain: words.rain ?? '',
    bring: things && copy.advice.bring(things),
    slots: listOutfitsByTime(situation, now),
  };
}

function messageModel(place: string, message: string, updated: string): WidgetModel {
  return { kind: 'message', place, message, updated, spoken: spoken(place, message, updated) };
}
