import { INVITE_LIFETIME_DAYS, inviteCodeText, invitePath } from '@wayfellow/core';
import { html } from 'hono/html';
import type { Settings } from '../config/settings.config';
import type { Refusal } from '../lib/refusal';
import type { Group } from '../schemas/group.schema';
import type { InvitePreview } from '../schemas/invite.schema';
import { type Markup, wholePage } from './layout';

const ABOUT_THE_APP = 'Record your runs, walks and rides, and share the week with your group.';

const REFUSAL_WORDS: Record<string, { title: string; advice: string }> = {
  invite_expired: {
    title: 'Invite expired',
    advice: `Invites last ${INVITE_LIFETIME_DAYS} days at most. Ask whoever sent this one for a new link.`,
  },
  not_found: {
    title: 'Invite not found',
    advice: 'Check that you have the whole link, or ask for a new one.',
  },
};

export function invitePage(
  { code, inviterName, group }: InvitePreview,
  settings: Settings,
): Markup {
  const inviter = inviterName ?? 'A friend';
  const description = group?.description || ABOUT_THE_APP;
  return wholePage(
    `Join ${group?.name ?? inviter} on Wayfellow`,
    description,
    html`
      <section>
        <p><bdi>${inviter}</bdi> invited you to</p>
        <h1 dir="auto">${group?.name ?? 'Wayfellow'}</h1>
        ${group && groupFacts(group)}
        <p class="description" dir="auto">${description}</p>
        <a class="primary" href="wayfellow://${invitePath(code)}">Open in Wayfellow</a>
      </section>
      <section>
        <h2>New to Wayfellow?</h2>
        <p>Install the app, then enter this invite code under Groups.</p>
        <code>${inviteCodeText(code)}</code>
        ${storeLinks(settings)}
      </section>
    `,
  );
}

export function refusedInvitePage({ code, message }: Refusal): Markup {
  const { title, advice } = REFUSAL_WORDS[code] ?? { title: 'Please wait', advice: message };
  return wholePage(
    title,
    advice,
    html`
      <section>
        <h1>${title}</h1>
        <p>${advice}</p>
      </section>
    `,
  );
}

function groupFacts({ visibility, memberCount }: Group): Markup {
  const kind = visibility === 'public' ? 'Public group' : 'Private group';
  const size = memberCount === 1 ? '1 member' : `${memberCount.toLocaleString('en')} members`;
  return html`<p class="accent">${kind} · ${size}</p>`;
}

function storeLinks({ APP_STORE_URL, PLAY_STORE_URL }: Settings): Markup | null {
  if (!APP_STORE_URL && !PLAY_STORE_URL) return null;
  return html`<nav aria-label="Get the app">
    ${APP_STORE_URL && html`<a href="${APP_STORE_URL}">App Store</a>`}
    ${PLAY_STORE_URL && html`<a href="${PLAY_STORE_URL}">Google Play</a>`}
  </nav>`;
}
