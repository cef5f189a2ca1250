import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Files {
  /** Opens the share sheet on a phone, where the file can be printed, saved or opened. A browser downloads it. */
  hand: (file: { name: string; type: string; content: ArrayBuffer }) => Promise<void>;
  /** Deletes the copies that were made to hand over. */
  forget: () => void;
}

const folder = (): Directory => new Directory(Paths.cache, 'handed-over');

export const files: Files = {
  async hand({ name, type, content }) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    // The copy stays, because Android's other app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType: type });
  },
  forget() {
    if (folder().exists) folder().delete();
  },
};
