export const canDrawMap = (): boolean => true;

export const HAS_SATELLITE_VIEW: boolean = false;
