import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an app that was built without a key, so it must not even be mounted. */
export const canDrawMap = (): boolean => Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;

export const HAS_SATELLITE_VIEW: boolean = true;
