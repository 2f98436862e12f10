import { z } from 'zod';
import { line } from './text';

export const DeviceInput = z.object({
  pushToken: line({ max: 1024, required: 'Send the push token.' }),
  platform: z.enum(['ios', 'android', 'web'], { error: 'Use ios, android or web.' }),
});
export type DeviceInput = z.infer<typeof DeviceInput>;
