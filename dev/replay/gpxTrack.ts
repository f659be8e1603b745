import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as z from 'zod';

import { parseTrackPoint, type TrackPoint } from './trackPoint';

/** The parser gives one child as itself, several as an array, and an empty one as "". */
function createChildrenSchema<Child>(childSchema: z.ZodType<Child>): z.ZodType<Child[]> {
  return z
    .preprocess((children) => [children].flat().filter(Boolean), z.array(childSchema))
    .default([]);
}

const pointSchema = z.object({ lat: z.string(), lon: z.string(), time: z.string() }).partial();
const segmentSchema = z.object({ trkpt: createChildrenSchema(pointSchema) });
const trackSchema = z.object({ trkseg: createChildrenSchema(segmentSchema) });
const documentSchema = z.object({ gpx: z.object({ trk: createChildrenSchema(trackSchema) }) });

/** Joins the points of every segment of every track. */
export function parseGpxTrack(text: string): TrackPoint[] {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(`Line ${validation.err.line}: The XML is not valid. ${validation.err.msg}`);
  }

  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
  });
  const document = documentSchema.safeParse(parser.parse(text));
  if (!document.success) {
    throw new Error('The XML has no <gpx> element with a track.');
  }

  return document.data.gpx.trk
    .flatMap((track) => track.trkseg)
    .flatMap((segment) => segment.trkpt)
    .map(({ lat, lon, time }, index) =>
      parseTrackPoint({ lat, lng: lon, time }, `Point ${index + 1}`),
    );
}
