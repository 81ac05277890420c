/** Packs the generated journal and SQL into one JSON file, which every runtime can import. */

import { readFileSync, writeFileSync } from 'node:fs';

const DIRECTORY = 'database/migrations';

const journal = JSON.parse(readFileSync(`${DIRECTORY}/meta/_journal.json`, 'utf8')) as {
  entries: { idx: number; tag: string }[];
};
const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readFileSync(`${DIRECTORY}/${tag}.sql`, 'utf8'),
  ]),
);

writeFileSync(`${DIRECTORY}/bundle.json`, `${JSON.stringify({ journal, migrations }, null, 2)}\n`);
