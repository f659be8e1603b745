import { readFile } from 'node:fs/promises';

import { createTransport } from '@nearhand/client';
import { emailSchema, nameSchema } from '@nearhand/core';
import { InvalidArgumentError, program } from 'commander';
import * as z from 'zod';

import type { ServerAccess } from '../accounts/deviceSession';
import { getLoopbackUrl, readDevPorts } from '../devConfig';
import { getErrorMessage } from '../errorMessage';
import { MAP_CENTER } from '../map/intersections';
import { fetchPanelStatus, takePanelCode } from '../panelApi';
import { SAMPLE_PEOPLE } from '../seed/samplePeople';
import { signInSampleDevice } from '../seed/sampleSession';
import { playFixes } from './playFixes';
import { moveTrack, parseTrack, scheduleFixes } from './track';

interface ReplayOptions {
  speed: number;
  email: string;
  name: string;
  keepPosition?: true;
}

const SPEED_MESSAGE = 'Expected a number above 0, such as 60.';
const speedSchema = z
  .string()
  .transform((text) => Number(text.replace(/x$/i, '')))
  .pipe(z.number(SPEED_MESSAGE).positive(SPEED_MESSAGE));

function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(z.flattenError(result.error).formErrors.join(' '));
    }
    return result.data;
  };
}

async function connectToDevServer(): Promise<ServerAccess> {
  const panelUrl = getLoopbackUrl(readDevPorts().PANEL_PORT);
  const { apiUrl } = await fetchPanelStatus(panelUrl);

  return {
    transport: createTransport(apiUrl),
    takeCode: (email) => takePanelCode(panelUrl, email),
  };
}

async function replayTrack(filePath: string, options: ReplayOptions): Promise<void> {
  const { speed, email, name } = options;
  const track = parseTrack(await readFile(filePath, 'utf8'));
  const points = options.keepPosition ? track : moveTrack(track, MAP_CENTER);

  const { api } = await signInSampleDevice(await connectToDevServer(), {
    email,
    name,
    // A user's first phone would become the device that shares their location.
    kind: 'tablet',
    capabilities: { platform: 'other', canPlaySound: false, lock: 'none', erase: 'none' },
  });

  console.log(`Replaying ${points.length} fixes as "${name}" of ${email}, at ${speed}x speed.`);
  const rejectedCount = await playFixes(api, scheduleFixes(points, Date.now(), speed));
  console.log(`Done: ${points.length - rejectedCount} stored, ${rejectedCount} rejected.`);
}

await program
  .name('npm run replay --')
  .description('Plays a track as a device on the server that "npm run dev" is running.')
  .argument('<file>', 'a GPX file, or a CSV file with the columns time, lat and lng')
  .option(
    '--speed <factor>',
    'how many times faster than recorded',
    createOptionParser(speedSchema),
    1,
  )
  .option(
    '--email <address>',
    "the device's account",
    createOptionParser(emailSchema),
    SAMPLE_PEOPLE.ada.email,
  )
  .option('--name <name>', "the device's name", createOptionParser(nameSchema), 'Replay')
  .option('--keep-position', "do not move the track onto the preview's map")
  .action(replayTrack)
  .parseAsync()
  .catch((error: unknown) => program.error(getErrorMessage(error)));
