import type { Coordinates } from '@/lib/geo';

import cityColumns from '../../../assets/cities/cities.json';
import countryNames from '../../../assets/cities/country-names.json';
import type { City } from './city';

type Area = Pick<City, 'region' | 'country' | 'countryName'>;

/** Cities and their districts, most populous first. A row is addressed by its index. */
class CityTable {
  /** Each row's names, separated by `|`. The first is the display name. */
  readonly names = cityColumns.names.split('\n');
  readonly areas = cityColumns.areas.split('\n').map(parseArea);
  readonly rowCount = this.names.length;

  private readonly ids = cityColumns.ids.split('\n');
  private readonly lats = cityColumns.lats.split('\n').map(Number);
  private readonly lngs = cityColumns.lngs.split('\n').map(Number);
  private readonly populationThousands = cityColumns.populationThousands.split('\n');
  private readonly areaIndexes = cityColumns.areaIndexes.split('\n');
  private readonly parentIndexes = cityColumns.parentIndexes.split('\n');

  getName(rowIndex: number): string {
    return this.names[rowIndex]?.split('|')[0] ?? '';
  }

  getPosition(rowIndex: number): Coordinates {
    return { lat: Number(this.lats[rowIndex]), lng: Number(this.lngs[rowIndex]) };
  }

  getPopulation(rowIndex: number): number {
    return Number(this.populationThousands[rowIndex]) * 1000;
  }

  getAreaIndex(rowIndex: number): number {
    return Number(this.areaIndexes[rowIndex]);
  }

  /** Returns the selectable city of a row: for a district, the city that contains it. */
  getCity(rowIndex: number): City {
    const parentIndex = this.parentIndexes[rowIndex];
    if (parentIndex) {
      return this.getCity(Number(parentIndex));
    }
    const area = this.areas[this.getAreaIndex(rowIndex)];
    if (!area) {
      throw new RangeError(`rowIndex must be below ${this.rowCount}, got ${rowIndex}`);
    }
    return {
      id: Number(this.ids[rowIndex]),
      name: this.getName(rowIndex),
      ...area,
      ...this.getPosition(rowIndex),
    };
  }

  findRowsBetweenLatitudes(south: number, north: number): number[] {
    const rowIndexes: number[] = [];
    this.lats.forEach((lat, rowIndex) => {
      if (lat >= south && lat <= north) {
        rowIndexes.push(rowIndex);
      }
    });
    return rowIndexes;
  }
}

function parseArea(line: string): Area {
  const [region = '', country = ''] = line.split('|');
  const namesByCode: Record<string, string> = countryNames;
  return { region, country, countryName: namesByCode[country] ?? country };
}

let cityTable: CityTable | undefined;

/** Parses the list on first use, so that it costs nothing at startup. */
export function getCityTable(): CityTable {
  cityTable ??= new CityTable();
  return cityTable;
}
