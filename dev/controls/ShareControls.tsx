import type { ChangeEvent } from 'react';
import { createPortal } from 'react-dom';

import type { ShareReceiverProps } from '@/types/files';

import { controlPanel } from './controlPanel';

/** Replaces the system's share target with a file input among the dev controls. */
export function ShareControls({ onShare }: ShareReceiverProps) {
  function shareSelectedFile({ target: input }: ChangeEvent<HTMLInputElement>) {
    const file = input.files?.[0];
    if (!file) return;
    const uri = URL.createObjectURL(file);
    onShare({ uri, name: file.name, mimeType: file.type, sizeBytes: file.size });
    input.value = '';
  }

  return createPortal(
    <section>
      <h2>Share a photo or PDF into the app</h2>
      <input type="file" aria-label="File to share" onChange={shareSelectedFile} />
    </section>,
    controlPanel,
  );
}
