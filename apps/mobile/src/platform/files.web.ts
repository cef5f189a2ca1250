import { MINUTE } from '@airline/domain/time';
import type { Files } from './files';

export const files: Files = {
  async hand({ name, type, content }) {
    const href = URL.createObjectURL(new Blob([content], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // Safari asks before it reads the file.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },
  forget: () => undefined,
};
