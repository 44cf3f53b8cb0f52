// Reads one query a line, and prints its matches as one JSON array a line.
import { createInterface } from 'node:readline';

import { searchBundledPlaces } from '@/features/places/data/bundled-places';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (query) => {
  const outcome = searchBundledPlaces(query);
  const matches = outcome.kind === 'found' ? outcome.matches : [];
  const places = matches.map(({ name, region = '', country, lat, lon, timeZone }) => ({
    name,
    region,
    country,
    lat,
    lon,
    timeZone,
  }));
  console.log(JSON.stringify(places));
});
