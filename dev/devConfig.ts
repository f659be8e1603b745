import * as z from 'zod';

export const LOOPBACK_HOST = '127.0.0.1';
export const ALL_INTERFACES_HOST = '0.0.0.0';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const devPortsSchema = z.object({
  PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(8090),
  PANEL_PORT: portSchema.default(8091),
  INBOX_PORT: portSchema.default(1080),
});
export type DevPorts = z.output<typeof devPortsSchema>;

export function readDevPorts(): DevPorts {
  const ports = devPortsSchema.safeParse(process.env);
  if (!ports.success) {
    throw new Error(z.prettifyError(ports.error));
  }
  return ports.data;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
