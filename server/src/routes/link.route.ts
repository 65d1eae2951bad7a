import { inviteCodeSchema, invitePath } from '@wayfellow/core';
import { secureHeaders } from 'hono/secure-headers';
import { notFound, Refusal } from '../lib/refusal';
import { clientAddress } from '../middleware/client-address';
import { invitePage, refusedInvitePage } from '../pages/invite.page';
import { lookUpInvite, previewInvite } from '../services/invite-lookup.service';
import { createRouter } from './router';

/** The iOS bundle identifier and the Android package, as in app/app.config.ts. */
const APP_ID = 'app.wayfellow';

const pageHeaders = secureHeaders({
  contentSecurityPolicy: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
  // It would bind the operator's whole domain, so it is for their proxy to send.
  strictTransportSecurity: false,
});

/** What an invite link needs: the files that let a phone open it in the app, and a page if not. */
export const linkRoutes = createRouter()
  .get('/.well-known/apple-app-site-association', (c) => {
    const { APPLE_TEAM_ID } = c.var.backend.settings;
    if (!APPLE_TEAM_ID) throw notFound('address');
    const app = {
      appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
      components: [{ '/': `/${invitePath('*')}` }],
    };
    return c.json({ applinks: { details: [app] } });
  })
  .get('/.well-known/assetlinks.json', (c) => {
    const { ANDROID_CERT_FINGERPRINTS } = c.var.backend.settings;
    if (!ANDROID_CERT_FINGERPRINTS) throw notFound('address');
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return c.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  })
  .get('/join/:code', pageHeaders, async (c) => {
    const { backend } = c.var;
    const { data: code } = inviteCodeSchema.safeParse(c.req.param('code'));
    if (!code) return c.html(refusedInvitePage(notFound('invite')), 404);
    try {
      const invite = await lookUpInvite(backend, code, clientAddress(c, backend.settings));
      const preview = await previewInvite(backend.db, backend, null, invite);
      return c.html(invitePage(preview, backend.settings));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return c.html(refusedInvitePage(error), error.status);
    }
  });
