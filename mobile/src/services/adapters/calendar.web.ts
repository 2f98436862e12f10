import type * as Native from './calendar';

export const saveToCalendar: typeof Native.saveToCalendar = async () => 'unsupported';
