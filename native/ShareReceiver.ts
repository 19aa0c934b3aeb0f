import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ShareIntentModule, useShareIntent, type ShareIntentFile } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { ExternalFile, ShareReceiverProps } from '@/types/files';

import { INCOMING_DIRECTORY_NAME } from './temporaryFiles';

/** The payload of the module's `onChange` event on Android, which the library types as a string. */
interface AndroidShare {
  files?: { contentUri: string; fileName?: string | null; mimeType?: string | null }[];
}

function createCacheFile(extension = ''): File {
  const file = new File(Paths.cache, INCOMING_DIRECTORY_NAME, randomUUID() + extension);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The share extension leaves its copy in the app group's directory, which iOS never purges. */
async function moveSharedFile(shared: ShareIntentFile): Promise<ExternalFile> {
  const source = new File(shared.path);
  const destination = createCacheFile(source.extension);
  await source.move(destination);
  return {
    uri: destination.uri,
    // The library types `fileName` as a string, but sets `null` when the sender gives none.
    name: shared.fileName ?? '',
    mimeType: shared.mimeType,
    sizeBytes: destination.size,
  };
}

function IosShareReceiver({ onShare, onError }: ShareReceiverProps) {
  const { shareIntent, error, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  const file = shareIntent.files?.[0];

  const deliverShare = useEffectEvent(() => {
    if (file) moveSharedFile(file).then(onShare, onError);
    else onError();
    resetShareIntent();
  });

  useEffect(() => {
    if (file || error) deliverShare();
  }, [file, error]);

  return null;
}

/** Copies the file, because a content URI has no random access and its read permission expires. */
async function copySharedFile({ files: [source] = [] }: AndroidShare): Promise<ExternalFile> {
  if (!source) throw new Error('The share intent has no file.');
  const copy = createCacheFile();
  await new File(source.contentUri).copy(copy);
  return {
    uri: copy.uri,
    name: source.fileName ?? '',
    mimeType: source.mimeType ?? null,
    sizeBytes: copy.size,
  };
}

/**
 * `useShareIntent` replaces a document's content URI with a path in shared storage, which scoped
 * storage makes unreadable, so this component listens to the module directly.
 */
function AndroidShareReceiver({ onShare, onError }: ShareReceiverProps) {
  const deliverShare = useEffectEvent(onShare);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const changeSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
      copySharedFile(value as unknown as AndroidShare).then(deliverShare, reportError);
    });
    const errorSubscription = ShareIntentModule?.addListener('onError', ({ value }) => {
      // A failed path lookup is followed by an `onChange` event with a usable content URI.
      if (!value.includes('absoluteFilePath')) reportError();
    });
    // Emits the share that launched the app. It returns a promise, although typed as a string.
    Promise.resolve(ShareIntentModule?.getShareIntent('')).catch(reportError);
    return () => {
      changeSubscription?.remove();
      errorSubscription?.remove();
    };
  }, []);

  return null;
}

export const ShareReceiver = Platform.OS === 'ios' ? IosShareReceiver : AndroidShareReceiver;
