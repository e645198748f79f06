import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** Call at launch, so that an exported journal does not stay on the phone after its owner has signed out. */
export function removeSharedFiles() {
  const directory = getSharedDirectory();
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn(`Cannot remove ${directory.uri}`, error);
  }
}

export const files = {
  /** Opens the share sheet. The file stays in the cache, because the receiving app may read it after the sheet closes. */
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
