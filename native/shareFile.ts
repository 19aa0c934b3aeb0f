import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from '@/types/files';

import { OUTGOING_DIRECTORY_NAME } from './temporaryFiles';

export async function shareFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  // The receiving app may read after shareAsync resolves, so the file stays until the next share.
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  if (directory.exists) directory.delete();

  const file = new File(directory, name);
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType });
}
