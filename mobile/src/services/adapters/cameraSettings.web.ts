import { toast } from '../toasts';

/** A page cannot open the browser's settings, so it says where they are. */
export const openCameraSettings = (): void =>
  toast('Allow the camera in the site settings beside the address bar.');
