/** Shapes that every part of the API shares. */
import { z } from 'zod';

export const id = z.guid({ error: "That isn't a valid ID." }).toLowerCase();
export const idParams = z.object({ id });

const cursor = z.string().max(1000);
export const pageQuery = z.object({ cursor: cursor.optional() });
export const newestFirstQuery = z.object({ before: cursor.optional() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const noContent = z.undefined().describe('Done');

export const ErrorBody = z.object({
  error: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;

export const flag = z.stringbool({ error: 'Use true or false.' }).optional();
