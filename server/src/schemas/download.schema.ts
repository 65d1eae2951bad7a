import { z } from '@hono/zod-openapi';

export const downloadLinkSchema = z
  .object({
    url: z.string().describe('Opens in a browser, with no token'),
    expiresAt: z.iso.datetime(),
  })
  .openapi('DownloadLink');

export type DownloadLink = z.infer<typeof downloadLinkSchema>;
