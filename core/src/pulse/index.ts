export interface PulseEvents {
  post: { id: string };
}
