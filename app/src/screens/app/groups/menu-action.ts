import type { ComponentProps } from 'react';
import type { ActionSheet } from '@/components/ActionSheet';

export type MenuAction = ComponentProps<typeof ActionSheet>['actions'][number];
