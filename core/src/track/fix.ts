export interface LatLng {
  lat: number;
  lng: number;
}

export interface Fix extends LatLng {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  accuracyM: number | null;
}

/** The fixes between two pauses. */
export type Segment = Fix[];
