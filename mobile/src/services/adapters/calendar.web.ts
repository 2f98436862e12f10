import type * as Native from './calendar';

export const saveToCalendar: typeof Native.saveToCalendar = async () => 'unsupported';
export const mayUseCalendar: typeof Native.mayUseCalendar = async () => false;
export const followInCalendar: typeof Native.followInCalendar = async () => undefined;
