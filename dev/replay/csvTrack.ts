import Papa from 'papaparse';

import { parseTrackPoint, type TrackPoint, type TrackPointFields } from './trackPoint';

const DELIMITERS = [',', ';', '\t', '|'];

const COLUMN_PATTERNS: Record<keyof TrackPointFields, RegExp> = {
  lat: /^(lat|latitude)(deg)?$/,
  lng: /^(lng|lon|long|longitude)(deg)?$/,
  time: /^(observedat|time|timestamp|datetime)(utc)?$/,
  accuracy: /^(acc|accuracy|horizontalaccuracy)m?$/,
};

function findColumnIndex(row: string[], field: keyof TrackPointFields): number {
  return row.findIndex((cell) =>
    COLUMN_PATTERNS[field].test(cell.toLowerCase().replace(/[^a-z]/g, '')),
  );
}

function isHeader(row: string[]): boolean {
  return (['lat', 'lng', 'time'] as const).every((field) => findColumnIndex(row, field) >= 0);
}

function isDataRow(row: string[]): boolean {
  return row.some((cell) => cell !== '') && !row[0]?.startsWith('#') && !isHeader(row);
}

function readFields(header: string[], row: string[]): TrackPointFields {
  return {
    lat: row[findColumnIndex(header, 'lat')],
    lng: row[findColumnIndex(header, 'lng')],
    time: row[findColumnIndex(header, 'time')],
    accuracy: row[findColumnIndex(header, 'accuracy')],
  };
}

/** Skips empty rows, comments and anything above the header. */
export function parseCsvTrack(text: string): TrackPoint[] {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const rows = DELIMITERS.map(
    (delimiter) =>
      Papa.parse<string[]>(normalizedText, { delimiter, transform: (cell) => cell.trim() }).data,
  ).find((candidateRows) => candidateRows.some(isHeader));
  const header = rows?.find(isHeader);
  if (rows === undefined || header === undefined) {
    throw new Error('No header row has the columns time, lat and lng. Expected UTF-8 CSV or GPX.');
  }

  const headerIndex = rows.indexOf(header);
  return rows.flatMap((row, index) => {
    if (index < headerIndex || !isDataRow(row)) {
      return [];
    }
    if (row.slice(header.length).some((cell) => cell !== '')) {
      throw new Error(`Row ${index + 1}: It has more values than the header has columns.`);
    }
    return parseTrackPoint(readFields(header, row), `Row ${index + 1}`);
  });
}
