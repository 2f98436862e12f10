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
