import { createMiddleware } from 'hono/factory';
import type { Backend } from '../backend';
import { fileNameOf } from '../lib/file-name';
import type { User } from '../schemas/user.schema';
import { holderOfLink } from '../services/download-link.service';

interface LinkEnv {
  Variables: { backend: Backend; user: User };
}

/** Spread into a route, in place of `signedIn`, that is reached by `issueDownloadLink`. */
export const byDownloadLink = {
  middleware: createMiddleware<LinkEnv>(async (c, next) => {
    c.set('user', await holderOfLink(c.var.backend, c.req.path, c.req.query()));
    await next();
  }),
};

/** Makes a browser save the reply, in a file named after the title. */
export function attachmentHeaders(
  title: string,
  extension: string,
  contentType: string,
): Record<string, string> {
  const fileName = encodeURIComponent(fileNameOf(title, extension));
  return {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename="wayfellow.${extension}"; filename*=UTF-8''${fileName}`,
    'X-Content-Type-Options': 'nosniff',
  };
}
