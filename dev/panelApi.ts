import { coordinatesSchema, signInCodeSchema } from '@nearhand/core';
import * as z from 'zod';

export const PANEL_STATUS_PATH = '/status';
export const CODES_PATH = '/codes';
export const STREETS_PATH = '/streets.geojson';

const panelStatusSchema = z.object({
  apiUrl: z.url(),
  inboxUrl: z.url(),
  /** Oldest first. */
  codes: z.array(z.object({ email: z.string(), code: z.string() })),
  /** The simulated people, by `userId`. */
  personPositions: z.record(z.string(), coordinatesSchema),
});
export type PanelStatus = z.output<typeof panelStatusSchema>;

export async function fetchPanelStatus(panelUrl: string): Promise<PanelStatus> {
  const response = await fetch(panelUrl + PANEL_STATUS_PATH).catch((error: unknown) => {
    throw new Error(`Nothing answers at ${panelUrl}. Start "npm run dev" first.`, { cause: error });
  });

  return panelStatusSchema.parse(await response.json());
}

/** `Inbox.takeCode`, from another process. */
export async function takePanelCode(panelUrl: string, email: string): Promise<string> {
  const url = `${panelUrl}${CODES_PATH}?${new URLSearchParams({ email })}`;
  const response = await fetch(url, { method: 'DELETE' });

  return signInCodeSchema.parse(await response.text());
}
