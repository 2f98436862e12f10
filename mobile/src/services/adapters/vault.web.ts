/** A browser has no keychain, so secrets sit in the origin's own storage. */
export { default as vault } from '@react-native-async-storage/async-storage';
