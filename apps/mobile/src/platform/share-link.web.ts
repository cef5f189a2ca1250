import type { ShareLink } from './share-link';

export const shareLink: ShareLink = async (text, url) => {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ text, url }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};
