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

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

async function openShareSheet(data: ShareData): Promise<void> {
  await navigator.share(data).catch((error: unknown) => {
    const closedByUser = isNamed(error, 'AbortError');
    if (!closedByUser) throw error;
  });
}

export async function shareFile(
  name: string,
  text: string,
  askForTap?: () => Promise<boolean>,
): Promise<void> {
  // In an iPhone's Home Screen app, a download saves nothing or sticks in a preview.
  if ('standalone' in navigator && navigator.standalone) {
    const data = { files: [new File([text], name, { type: 'text/csv' })] };
    return openShareSheet(data).catch(async (error: unknown) => {
      if (!askForTap || !isNamed(error, 'NotAllowedError')) throw error;
      if (await askForTap()) await openShareSheet(data);
    });
  }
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
  await openShareSheet({ text });
  return 'shared';
}
