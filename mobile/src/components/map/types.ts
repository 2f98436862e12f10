import type { Point } from '@music-social/core';

export interface Pin extends Point {
  id: string;
  label: string;
  /** Its width in points. */
  size?: number;
}

export const PIN_SIZE = 20;

/** What the phone's map and the browser's both draw. */
export interface MapCanvasProps {
  /** The map frames these, and moves when they change. */
  focus: Point[];
  pins: Pin[];
  /** Venues drawn quietly, to find one's way by. */
  landmarks: Pin[];
  /** A picture that leaves gestures to the screen around it. */
  still?: boolean;
  satellite?: boolean;
  /** Someone dragged or tapped the map, and this is now its middle. */
  onMove?(middle: Point): void;
  onPressPin?(id: string): void;
}

export interface Spot extends Point {
  label: string;
}
