import type { DeviceInput } from '@music-social/core';

export interface AccountTables {
  device_tokens: { session_id: string; push_token: string; platform: DeviceInput['platform'] };
}
