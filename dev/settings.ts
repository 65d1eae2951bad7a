import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';

export const LOOPBACK = '127.0.0.1';

const port = z.coerce.number().int().min(1).max(65535);
const env = z
  .object({
    PORT: port.default(3000),
    DESK_PORT: port.default(3001),
    METRO_PORT: port.default(8081),
    PREVIEW_PORT: port.default(8082),
    DEV_DATABASE: z.string().default('wayfellow_dev'),
    LAN_ADDRESS: z.string().optional(),
  })
  .parse(process.env);

const { values: flags } = parseArgs({ options: { 'no-phone': { type: 'boolean' } } });
const servesPhone = !flags['no-phone'];

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((found) => found ?? []);
  const first = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return env.LAN_ADDRESS ?? first?.address ?? LOOPBACK;
}

export const devSettings = {
  ...env,
  servesPhone,
  /** The API as a phone on the same Wi-Fi reaches it. */
  publicUrl: `http://${servesPhone ? lanAddress() : LOOPBACK}:${env.PORT}`,
  apiUrl: `http://${LOOPBACK}:${env.PORT}`,
  deskUrl: `http://${LOOPBACK}:${env.DESK_PORT}`,
  previewOrigins: [LOOPBACK, 'localhost'].map((host) => `http://${host}:${env.PREVIEW_PORT}`),
};
