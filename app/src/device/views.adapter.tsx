import { PointGrid } from '@/components/PointGrid';
import { TrackSketch } from '@/components/TrackSketch';
import { appConfig } from './config.adapter';
import { DateInput } from './date-input.adapter';
import { GooglePointPicker } from './google/GooglePointPicker';
import { GoogleTrackMap } from './google/GoogleTrackMap';
import type { DeviceViews } from './views';

/** A build with no maps key never mounts a Google map, which would crash it. */
export const views: DeviceViews = appConfig.hasMapsKey
  ? { TrackMap: GoogleTrackMap, PointPicker: GooglePointPicker, DateInput }
  : { TrackMap: TrackSketch, PointPicker: PointGrid, DateInput };
