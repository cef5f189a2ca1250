import type { AirlineProfile } from '@airline/domain/airline';
import Constants from 'expo-constants';

/** What this copy of the app was given: by its build on a phone, by the page in a browser. */
export interface Installation {
  serverUrl: string;
  airline: AirlineProfile;
}

export const installation = Constants.expoConfig?.extra as Installation;
