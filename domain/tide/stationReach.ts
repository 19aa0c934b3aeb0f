/** Any further, and the nearest station is too often on another sea. */
export const STATION_REACH_KM = 25;
