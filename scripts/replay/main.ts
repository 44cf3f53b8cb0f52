import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';

import { describeReply } from './describe-reply';

const USAGE = 'Usage: npm run replay -- FILE --zone ZONE [--at TIME]';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { zone: { type: 'string' }, at: { type: 'string' } },
  });
  const [file] = positionals;
  if (!file || !values.zone) throw new Error(USAGE);
  console.log(describeReply(new TextDecoder().decode(readFileSync(file)), values.zone, values.at));
} catch (error) {
  const isNoForecast = error instanceof ForecastFailure;
  console.error(
    isNoForecast
      ? 'That file holds no MET Norway or KMA short-range forecast.'
      : (error as Error).message,
  );
  process.exitCode = 1;
}
