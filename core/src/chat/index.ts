export interface ChatEvents {
  message: { id: string };
}
