import { AccessibilityInfo } from 'react-native';

/** What only a browser's page has. A phone names its screens by their headings. */
export interface Page {
  setTitle: (title: string) => void;
  setLanguage: (language: string) => void;
  /** Stores the app itself, so that it starts with no network. */
  keepForOffline: () => void;
  /** Says something to a screen reader without moving its focus. */
  announce: (message: string) => void;
}

export const page: Page = {
  setTitle: () => undefined,
  setLanguage: () => undefined,
  keepForOffline: () => undefined,
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
};
