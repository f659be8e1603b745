import { getDistanceM } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import { moveTrack, parseTrack, scheduleFixes } from '../track';

const START_MS = Date.parse('2025-07-29T09:00:00Z');
const FIRST_POINT = { lat: 50.5, lng: -8.25, accuracyM: 10, timeMs: START_MS };
const SECOND_POINT = { lat: 50.501, lng: -8.252, accuracyM: 10, timeMs: START_MS + 60_000 };

const HEADER = 'time,lat,lng';
const FIRST_ROW = '2025-07-29T09:00:00Z,50.5,-8.25';
const SECOND_ROW = '2025-07-29T09:01:00Z,50.501,-8.252';
const FIRST_ELEMENT = '<trkpt lat="50.5" lon="-8.25"><time>2025-07-29T09:00:00Z</time></trkpt>';
const SECOND_ELEMENT = '<trkpt lat="50.501" lon="-8.252"><time>2025-07-29T09:01:00Z</time></trkpt>';

function buildGpx(...segments: string[]) {
  const track = segments.map((segment) => `<trkseg>${segment}</trkseg>`).join('');
  return `<?xml version="1.0"?><gpx version="1.1"><trk>${track}</trk></gpx>`;
}

describe('parseTrack', () => {
  it.each([
    ['plain CSV', `${HEADER}\n${FIRST_ROW}`],
    ['a byte order mark', `\uFEFF${HEADER}\n${FIRST_ROW}`],
    ['mixed line ends', `Walk\r\n${HEADER}\n${FIRST_ROW}\r\n`],
    ['a title above the header', `Morning walk\n\n${HEADER}\n${FIRST_ROW}`],
    ['empty rows', `${HEADER}\n\n,,\n${FIRST_ROW}\n\n`],
    ['decimal commas', 'time;lat;lng\n2025-07-29T09:00:00Z;50,5;-8,25'],
    ['other column names', 'Longitude\tLatitude\tTime (UTC)\n-8.25\t50.5\t2025-07-29T09:00:00Z'],
    ['spaces around values', `${HEADER}\n 2025-07-29T09:00:00Z , 50.5 , -8.25 `],
    ['a time zone offset', `${HEADER}\n2025-07-29 11:00:00 +0200,50.5,-8.25`],
    ['Unix seconds', `${HEADER}\n${START_MS / 1000},50.5,-8.25`],
    ['Unix milliseconds', `${HEADER}\n${START_MS},50.5,-8.25`],
    ['GPX', buildGpx(FIRST_ELEMENT)],
    ['GPX with an empty segment', buildGpx('', FIRST_ELEMENT)],
  ])('reads %s', (_form, text) => {
    expect(parseTrack(text)).toEqual([FIRST_POINT]);
  });

  it('reads the accuracy column', () => {
    const points = parseTrack(`${HEADER},accuracyM\n${FIRST_ROW},35`);

    expect(points[0]?.accuracyM).toBe(35);
  });

  it('joins the segments of a GPX track', () => {
    expect(parseTrack(buildGpx(FIRST_ELEMENT, SECOND_ELEMENT))).toEqual([
      FIRST_POINT,
      SECOND_POINT,
    ]);
  });

  it('sorts points by time', () => {
    expect(parseTrack(`${HEADER}\n${SECOND_ROW}\n${FIRST_ROW}`)).toEqual([
      FIRST_POINT,
      SECOND_POINT,
    ]);
  });

  it.each([
    ['a missing column', 'lat,lng\n50.5,-8.25', 'No header row has the columns time, lat and lng'],
    ['a header without rows', HEADER, 'no track points'],
    ['a latitude out of range', `${HEADER}\n${START_MS},91,8`, 'Row 2: The latitude "91"'],
    ['an empty longitude', `${HEADER}\n${START_MS},50,`, 'Row 2: The longitude ""'],
    ['an ambiguous date', `${HEADER}\n01/02/2025 09:00,50,8`, 'Row 2: The time "01/02/2025 09:00"'],
    ['unquoted decimal commas', `${HEADER}\n${START_MS},50,5,8,25`, 'Row 2: It has more values'],
    ['truncated GPX', buildGpx(FIRST_ELEMENT).slice(0, -12), 'The XML is not valid'],
    ['a GPX point without a time', buildGpx('<trkpt lat="50" lon="8"/>'), 'Point 1: The time ""'],
    ['XML that is not GPX', '<kml><Document/></kml>', 'no <gpx> element'],
  ])('names the cause for %s', (_fault, text, expectedMessage) => {
    expect(() => parseTrack(text)).toThrow(expectedMessage);
  });
});

describe('moveTrack', () => {
  const center = { lat: 10, lng: 20 };

  it('puts a single point on the centre', () => {
    const [point] = moveTrack([FIRST_POINT], center);

    expect(point).toMatchObject({ lat: expect.closeTo(10, 5), lng: expect.closeTo(20, 5) });
  });

  it('keeps distances at another latitude', () => {
    const expectedRadiusM = expect.closeTo(getDistanceM(FIRST_POINT, SECOND_POINT) / 2, 0);

    const points = moveTrack([FIRST_POINT, SECOND_POINT], center);

    expect(points.map((point) => getDistanceM(center, point))).toEqual([
      expectedRadiusM,
      expectedRadiusM,
    ]);
  });
});

describe('scheduleFixes', () => {
  function listTimesMs(speed: number) {
    return scheduleFixes([FIRST_POINT, SECOND_POINT], 5000, speed).map((fix) =>
      Date.parse(fix.observedAt),
    );
  }

  it('divides the intervals by the speed', () => {
    expect(listTimesMs(60)).toEqual([5000, 6000]);
  });

  it('keeps times strictly increasing at any speed', () => {
    expect(listTimesMs(1e9)).toEqual([5000, 5001]);
  });
});
