import { getDocumentAsync } from 'expo-document-picker';

import type { ExternalFile } from '@/types/files';

export async function pickDocument(mimeTypes: string[]): Promise<ExternalFile | null> {
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? null,
    sizeBytes: asset.size ?? null,
  };
}
