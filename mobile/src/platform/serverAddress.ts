import { Platform } from 'react-native';

const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');

/** The web build is served by the server itself. Null in a phone build that was given no address. */
export const SERVER_ADDRESS: string | null =
  configured || (Platform.OS === 'web' ? window.location.origin : null);
