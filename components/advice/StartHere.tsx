import { Greyed } from '@/components/forecast/Greyed';

import { StartPanel, type StartPanelProps } from './StartPanel';

/** The starting depth, structure, lure or bait, and retrieve for the target and spot of `outlook`. */
export function StartHere({ outlook }: StartPanelProps) {
  return (
    <Greyed when={outlook.isStale}>
      <StartPanel outlook={outlook} />
    </Greyed>
  );
}
