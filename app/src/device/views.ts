import type { LatLng } from '@wayfellow/core';
import type { ComponentType } from 'react';

export interface TrackMapProps {
  /** One line for each segment, already thinned for drawing. */
  lines: LatLng[][];
  /** The newest part of a live track. Kept apart from `lines`, it is all that each fix redraws. */
  tail?: LatLng[][];
  /** A saved route, drawn in grey under the lines. */
  guide?: LatLng[][];
  /** A live map marks the last point and keeps it in view. Any other fits all its lines. */
  isLive?: boolean;
}

export interface PointPickerProps {
  /** Left out until one is picked. */
  point?: LatLng;
  onChange(point: LatLng): void;
}

export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  onChange(value: Date): void;
}

/** Views that native code draws. Each map fills its parent. */
export interface DeviceViews {
  TrackMap: ComponentType<TrackMapProps>;
  PointPicker: ComponentType<PointPickerProps>;
  DateInput: ComponentType<DateInputProps>;
}
