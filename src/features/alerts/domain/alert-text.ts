import { advise } from '@/features/advice/domain/advise';
import type { Day, Followed } from '@/features/advice/domain/situation';
import { wordAdvice } from '@/features/advice/domain/wording';
import { trustedUntil } from '@/features/forecast/domain/freshness';
import type { Instant } from '@/lib/time';
import { copy } from '@/localization/copy';
import { dotted } from '@/localization/format';

type AlertText = Readonly<{ title: string; body: string }>;

/** Home's advice as of `fireAt`, or the fallback text if the forecast is stale by then. */
export function buildAlertText(followed: Followed, day: Day, fireAt: Instant): AlertText {
  const { place, situation, isOneOfSeveral } = followed;
  const advice =
    situation && fireAt < trustedUntil(situation.forecast)
      ? advise(situation, day, fireAt)
      : undefined;
  const words = situation && advice && wordAdvice(advice, situation);
  const weather = dotted(words?.rain, words?.rainUnknown, words?.comparison?.text);
  const title = weather
    ? dotted(day === 'tomorrow' && copy.calendar.tomorrow, weather)
    : copy.alerts.titles[day];
  return {
    title: isOneOfSeveral ? `${place.name}: ${title}` : title,
    body: words
      ? dotted(words.outfit, ...words.bring.map((line) => line.title))
      : copy.alerts.fallbacks[day],
  };
}
