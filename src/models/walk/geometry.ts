/** Longitude, then latitude, as in GeoJSON. */
export type Position = [longitude: number, latitude: number];

/** Meters east and north of an origin. */
export interface Offset {
  x: number;
  y: number;
}

const metersPerDegree = 111_195;

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function getMetersPerLongitude(latitude: number): number {
  return metersPerDegree * Math.cos((latitude * Math.PI) / 180);
}

/** Projects onto the plane at `origin`, which is accurate to 0.1% within 10 km of it. */
export function toOffset(origin: Position, position: Position): Offset {
  return {
    x: wrapLongitude(position[0] - origin[0]) * getMetersPerLongitude(origin[1]),
    y: (position[1] - origin[1]) * metersPerDegree,
  };
}

export function toPosition(origin: Position, { x, y }: Offset): Position {
  return [
    wrapLongitude(origin[0] + x / getMetersPerLongitude(origin[1])),
    origin[1] + y / metersPerDegree,
  ];
}

export function measureDistanceM(from: Position, to: Position): number {
  const { x, y } = toOffset(from, to);
  return Math.hypot(x, y);
}

/** Returns the position at `fraction` (0 to 1) of the way from `from` to `to`. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  const { x, y } = toOffset(from, to);
  return toPosition(from, { x: x * fraction, y: y * fraction });
}

/** Returns the distance to the polygon's nearest edge, or 0 inside it. */
export function measureDistanceToPolygonM(position: Position, polygon: Position[]): number {
  const vertices = polygon.map(vertex => toOffset(position, vertex));
  let isInside = false;
  let nearestM = Infinity;
  vertices.forEach((start, index) => {
    const end = vertices[index + 1] ?? vertices[0] ?? start;
    if (crossesEastwardRay(start, end)) {
      isInside = !isInside;
    }
    nearestM = Math.min(nearestM, measureDistanceToEdgeM(start, end));
  });
  return isInside ? 0 : nearestM;
}

function crossesEastwardRay(start: Offset, end: Offset): boolean {
  return (
    start.y > 0 !== end.y > 0 && start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0
  );
}

function measureDistanceToEdgeM(start: Offset, end: Offset): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const projection = -(start.x * x + start.y * y) / (x * x + y * y || 1);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(start.x + fraction * x, start.y + fraction * y);
}
