// Derives the app's compact city list from the server's cities.tsv.
import { readFileSync, writeFileSync } from 'node:fs';

const SOURCE_URL = new URL('../apps/server/shelfhop/cities/data/cities.tsv', import.meta.url);
const OUTPUT_URL = new URL('../apps/mobile/assets/cities/cities.json', import.meta.url);

function readRows() {
  const [header, ...lines] = readFileSync(SOURCE_URL, 'utf8').split('\n').filter(Boolean);
  const columnNames = header.split('\t');
  return lines.map((line) =>
    Object.fromEntries(line.split('\t').map((value, index) => [columnNames[index], value])),
  );
}

const rows = readRows().sort((first, second) => second.population - first.population);
const getArea = (row) => `${row.region}|${row.country}`;
const areas = [...new Set(rows.map(getArea))];
const areaIndexes = new Map(areas.map((area, index) => [area, index]));
const rowIndexes = new Map(rows.map((row, index) => [row.id, index]));
const joinColumn = (getValue) => rows.map(getValue).join('\n');

// One string a column: 26,000 objects would be several times larger and slower to load.
const columns = {
  ids: joinColumn((row) => row.id),
  names: joinColumn((row) =>
    [row.name, row.native_names, row.english_name].filter(Boolean).join('|'),
  ),
  lats: joinColumn((row) => row.lat),
  lngs: joinColumn((row) => row.lng),
  populationThousands: joinColumn((row) => Math.round(row.population / 1000)),
  areaIndexes: joinColumn((row) => areaIndexes.get(getArea(row))),
  parentIndexes: joinColumn((row) => rowIndexes.get(row.parent_id)),
  areas: areas.join('\n'),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(columns, null, 2)}\n`);
