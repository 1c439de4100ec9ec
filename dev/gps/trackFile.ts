import type { Fix } from '../../src/models/walk/fix';

const requiredColumns = ['unix_time_s', 'latitude', 'longitude', 'accuracy_m'];

const splitCells = (line: string) => line.split(',').map(cell => cell.trim());
const parseCell = (cell: string | undefined) => (cell ? Number(cell) : NaN);

/** Parses CSV with the required columns and an optional speed_mps, in any order. */
export function parseTrackFile(text: string): Fix[] {
  const [header = '', ...lines] = text.trim().split(/\r?\n/);
  const columns = splitCells(header.toLowerCase());
  const missingColumns = requiredColumns.filter(name => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(`the header lacks the columns ${missingColumns.join(', ')}`);
  }

  const fixes = lines.flatMap((line, index): Fix[] => {
    if (line.trim() === '') {
      return [];
    }
    const cells = splitCells(line);
    const readNumber = (name: string) => parseCell(cells[columns.indexOf(name)]);
    const invalidColumn = requiredColumns.find(name => !Number.isFinite(readNumber(name)));
    if (invalidColumn) {
      throw new Error(`line ${index + 2}: ${invalidColumn} must be a number`);
    }
    const speedMps = readNumber('speed_mps');
    return [
      {
        timeMs: Math.round(readNumber('unix_time_s') * 1000),
        position: [readNumber('longitude'), readNumber('latitude')],
        accuracyM: readNumber('accuracy_m'),
        speedMps: speedMps >= 0 ? speedMps : null,
        isMocked: false,
      },
    ];
  });
  if (fixes.length === 0) {
    throw new Error('the file has no fixes');
  }
  return fixes;
}
