import { Camera, type PermissionResponse } from 'expo-camera';
import { Platform } from 'react-native';

export type CameraAccess = 'granted' | 'unasked' | 'denied';

function accessOf({ granted, status, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  // Android says "denied" after a one-time grant ends, but will ask again. A browser never asks twice.
  return status === 'denied' && (!canAskAgain || Platform.OS === 'web') ? 'denied' : 'unasked';
}

export const cameraAccess = async () => accessOf(await Camera.getCameraPermissionsAsync());

export const askForCamera = async () => accessOf(await Camera.requestCameraPermissionsAsync());
