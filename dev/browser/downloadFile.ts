import type { OutgoingFile } from '@/types/files';

/** Replaces the share sheet with a browser download. */
export async function downloadFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  const blobParts = [];
  for await (const chunk of chunks) blobParts.push(chunk);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(blobParts, { type: mimeType }));
  link.download = name;
  link.click();
}
