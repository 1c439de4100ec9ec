import { generateTrack, receptions } from './generateTrack';
import { mallOrigin } from './sampleMall';

const toWaypoints = (...offsets: [number, number][]) => offsets.map(([x, y]) => ({ x, y }));

const townLoop = toWaypoints(
  [0, 0],
  [10, 120],
  [120, 140],
  [135, 260],
  [75, 320],
  [150, 400],
  [270, 380],
  [290, 150],
  [200, -20],
  [0, 0],
);
const mallLap = toWaypoints([20, 20], [195, 20], [195, 90], [20, 90], [20, 20]);

/** The tracks that the preview's panel and the end-to-end tests play. Each ends where it starts. */
export const scripts = {
  town: generateTrack({ waypoints: townLoop, reception: receptions.openSky }),
  townWithWeakSignal: generateTrack({ waypoints: townLoop, reception: receptions.urbanCanyon }),
  insideMall: generateTrack({
    waypoints: mallLap,
    origin: mallOrigin,
    reception: receptions.suburb,
  }),
  leavingMall: generateTrack({
    waypoints: toWaypoints([20, 20], [-300, 20], [20, 20]),
    origin: mallOrigin,
    reception: receptions.suburb,
  }),
};
