/** Keeps the keyboard's and the screen reader's focus on whichever screen or sheet is in front. */
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { moveFocus } from './adapters/screenReader';

type Target = RefObject<View | null>;

/** A screen or a sheet. */
export interface Layer {
  title?: Target;
  /** The control last pressed here, which is the one that opened whatever covers it. */
  opener?: Target;
}

let screen: Layer | undefined;
let sheets: Layer[] = [];

const front = () => sheets.at(-1) ?? screen;
const settle = () => moveFocus(() => [front()?.opener?.current, front()?.title?.current]);

export function showScreen(layer: Layer): () => void {
  screen = layer;
  if (front() === layer) settle();
  return () => {
    if (screen === layer) screen = undefined;
  };
}

export function showSheet(layer: Layer): () => void {
  sheets.push(layer);
  settle();
  return () => {
    sheets = sheets.filter((sheet) => sheet !== layer);
    settle();
  };
}

/** A screen may swap its frame once its data arrives, and the focus follows to the new title. */
export function noteTitle(layer: Layer, title: Target): void {
  layer.title = title;
  if (front() === layer && !layer.opener?.current) settle();
}

/** Without a control, the layer starts from its title when it is next shown. */
export function notePress(control?: Target): void {
  const layer = front();
  if (layer) layer.opener = control;
}
