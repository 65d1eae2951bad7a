import { z } from '@hono/zod-openapi';
import { inviteCodeSchema } from '@wayfellow/core';
import { groupSchema } from './group.schema';

export const inviteParams = z.object({ code: inviteCodeSchema });

export const inviteSchema = z
  .object({
    code: z.string(),
    url: z.string(),
    groupId: z.string().nullable(),
    inviterId: z.string(),
    inviterName: z.string().nullable(),
    expiresAt: z.iso.datetime(),
    uses: z.int(),
  })
  .openapi('Invite');

export const invitePreviewSchema = inviteSchema.extend({ group: groupSchema.nullable() });

export type Invite = z.infer<typeof inviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
