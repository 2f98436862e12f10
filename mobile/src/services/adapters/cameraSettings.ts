import { Linking } from 'react-native';

export const openCameraSettings = (): void => void Linking.openSettings();
