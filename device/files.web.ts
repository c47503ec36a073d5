import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickedFile';

/** Safari reads a download's address some time after the click. */
const DOWNLOAD_KEPT_MS = 60_000;

export async function pickCsv(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  const { file } = asset;
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A download belongs to the user, so there is nothing to delete. */
export function clearSharedFiles(): void {}

export async function shareFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_KEPT_MS);
}

/** Rejects where a browser allows neither sharing nor copying, as on plain http. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  }
  return 'shared';
}
