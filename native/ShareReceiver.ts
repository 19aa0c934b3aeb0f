import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

import type { ShareReceiverProps } from '@/types/files';

export function ShareReceiver({ onShare, onError }: ShareReceiverProps) {
  const { shareIntent, error, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  const file = shareIntent.files?.[0];

  const deliverShare = useEffectEvent(() => {
    if (file) {
      // The library types `fileName` as a string, but sets `null` when the sender gives none.
      const name = file.fileName ?? '';
      onShare({ uri: file.path, name, mimeType: file.mimeType, sizeBytes: file.size });
    } else {
      onError();
    }
    resetShareIntent();
  });

  useEffect(() => {
    if (file || error) deliverShare();
  }, [file, error]);

  return null;
}
