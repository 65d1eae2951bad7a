import { z } from '@hono/zod-openapi';
import { REPORT_TARGET_TYPES, reportTextSchema } from '@wayfellow/core';
import { idSchema } from './common.schema';
import { clientIdSchema } from './message.schema';

export const reportSchema = z
  .object({
    id: z.string(),
    reporterId: z.string(),
    clientId: z.string().nullable(),
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: z.string().nullable(),
    text: z.string(),
    createdAt: z.iso.datetime(),
    status: z.enum(['open', 'closed']),
  })
  .openapi('Report');

export const reportDraftSchema = z
  .object({
    clientId: clientIdSchema.nullish(),
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema.nullish(),
    text: reportTextSchema,
  })
  .refine(
    ({ targetType, targetId }) => (targetType === 'other') === !targetId,
    'A report of a message, user or group needs a targetId, and any other takes none.',
  );

export type Report = z.infer<typeof reportSchema>;
export type ReportDraft = z.infer<typeof reportDraftSchema>;
