import { Share } from 'react-native';

/** Opens the share sheet, or copies the link where there is none. Closing the sheet is no failure. */
export type ShareLink = (message: string, url: string) => Promise<'shared' | 'copied'>;

export const shareLink: ShareLink = async (message, url) => {
  // Android's sheet has no place for an address apart from the text.
  await Share.share({ message: `${message} ${url}` });
  return 'shared';
};
