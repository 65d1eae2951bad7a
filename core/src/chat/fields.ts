import { paragraphs } from '../input/text';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_REPORT_LENGTH = 1000;

/** Unread messages are counted among a group's latest this many. */
export const MAX_UNREAD_COUNT = 100;

export const REPORT_TARGET_TYPES = ['message', 'user', 'group', 'other'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

/** It may be empty beside a route. */
export const messageTextSchema = paragraphs('A message', 0, MAX_MESSAGE_LENGTH);

export const reportTextSchema = paragraphs('A report', 1, MAX_REPORT_LENGTH);
