import { toCelsius, toFahrenheit } from '@/lib/temperature';

export const WIND_CHILL_UP_TO_C = 10;
const CALM_MS = 1.3;
const HEAT_INDEX_FROM_C = 27;

/** Wind chill in the cold, the heat index in the heat, otherwise the air temperature. */
export function feelsLike(tempC: number, windMs: number | null, humidity: number | null): number {
  if (tempC <= WIND_CHILL_UP_TO_C && windMs !== null && windMs > CALM_MS) {
    return windChill(tempC, windMs * 3.6);
  }
  if (tempC >= HEAT_INDEX_FROM_C && humidity !== null) {
    return toCelsius(heatIndex(toFahrenheit(tempC), humidity));
  }
  return tempC;
}

function windChill(tempC: number, windKmh: number): number {
  const wind = windKmh ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * wind + 0.3965 * tempC * wind;
}

/** The US National Weather Service's Rothfusz regression with both adjustments, in °F. */
function heatIndex(t: number, rh: number): number {
  const index =
    -42.379 +
    2.04901523 * t +
    10.14333127 * rh -
    0.22475541 * t * rh -
    0.00683783 * t * t -
    0.05481717 * rh * rh +
    0.00122874 * t * t * rh +
    0.00085282 * t * rh * rh -
    0.00000199 * t * t * rh * rh;
  if (rh < 13 && t <= 112) return index - ((13 - rh) / 4) * Math.sqrt((17 - Math.abs(t - 95)) / 17);
  if (rh > 85 && t <= 87) return index + ((rh - 85) / 10) * ((87 - t) / 5);
  return index;
}
