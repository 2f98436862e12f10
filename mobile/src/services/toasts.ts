/** Passing messages. Anything may raise one; `<Toasts />` draws and announces them. */
export interface Toast {
  id: number;
  message: string;
  tone: 'accent' | 'warning' | 'danger';
}

const listeners = new Set<(toast: Toast) => void>();
let lastId = 0;

export function toast(message: string, tone: Toast['tone'] = 'accent'): void {
  for (const listener of listeners) listener({ id: ++lastId, message, tone });
}

export function onToast(listener: (toast: Toast) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export interface ToastPlace {
  high: boolean;
  /** The height of the strip above the header. */
  strip: number;
}

const placeListeners = new Set<(change: Partial<ToastPlace>) => void>();

export const moveToasts = (change: Partial<ToastPlace>) =>
  placeListeners.forEach((listener) => listener(change));

/** Until it is undone, toasts show one at a time over the header, and leave the body in full view. */
export function keepToastsHigh(): () => void {
  moveToasts({ high: true });
  return () => moveToasts({ high: false });
}

export function onToastsMoved(listener: (change: Partial<ToastPlace>) => void): () => void {
  placeListeners.add(listener);
  return () => void placeListeners.delete(listener);
}
