import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { LIMITS } from '@/core/fields/limits';
import type { PickedFile } from './pickedFile';

/** Resolves to null if the user cancels. */
export async function pickCsv(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({
    // Apps label CSV files in many ways, and a filter would grey some out with no reason given.
    type: '*/*',
    // The iOS picker hands over a copy already, and a second copy would strand the first.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = result.assets?.[0];
  if (!asset) return null;

  // A roster may hold medical notes, so the copy is read at once and never left on the disk.
  const copy = new File(asset.uri);
  try {
    const { size } = copy;
    const bytes = size <= LIMITS.rosterBytes ? await copy.bytes() : null;
    return {
      name: asset.name,
      size,
      async readBytes() {
        if (!bytes) throw new RangeError('The file is too large to read.');
        return bytes;
      },
    };
  } finally {
    copy.delete();
  }
}

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Deletes the last shared file. Signing out calls this too. */
export function clearSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/**
 * The file stays until the next share, since the receiving app may read it later. A browser shares
 * only straight after a tap, so a caller that has waited for anything gives a way to ask for another.
 */
export async function shareFile(
  name: string,
  text: string,
  _askForTap?: () => Promise<boolean>,
): Promise<void> {
  clearSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}

/** Closing the share sheet counts as 'shared', since there is nothing to tell the user. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
