import type { Position } from '../models/walk/geometry';
import type { Viewport } from '../models/walk/viewport';

/** What a map of a walk shows. */
export interface RouteDrawing {
  viewport: Viewport;
  segments: Position[][];
  /** Straight lines across pauses and signal gaps. */
  gaps: Position[][];
  boundary?: Position[];
  start?: Position;
  /** The resident's position, or the end of a finished walk. */
  end?: Position;
}

export interface RouteMapProps {
  drawing: RouteDrawing;
  onTilesLoaded(): void;
}
