// Usage: npm run places:build [-- FILE]
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { listTowns } from './list-towns';
import { nameRows } from './name-rows';
import { packIndex } from './pack-index';

const [file = 'src/features/places/data/generated/place-index.json'] = process.argv.slice(2);

const towns = listTowns();
const rows = towns.flatMap(nameRows);
const json = JSON.stringify(packIndex(rows));
mkdirSync(dirname(file), { recursive: true });
writeFileSync(file, json);
console.log(`${towns.length} places, ${rows.length} names, ${Buffer.byteLength(json)} bytes`);
