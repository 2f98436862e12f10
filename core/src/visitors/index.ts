export interface VisitorEvents {
  visitor: { id: string };
}
