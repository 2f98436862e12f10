import { useEffect, useState } from 'react';
import { type CameraAccess, cameraAccess } from '../services/adapters/camera';
import { useInForeground } from './useInForeground';

/** Never prompts. Looks again whenever the screen comes back, as it does from Settings. */
export function useCameraAccess(focused = true) {
  const [access, setAccess] = useState<CameraAccess>();
  const inForeground = useInForeground();
  useEffect(() => {
    if (focused && inForeground) cameraAccess().then(setAccess, () => setAccess('unasked'));
  }, [focused, inForeground]);
  return [access, setAccess] as const;
}
