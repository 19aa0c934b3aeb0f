import { Panel, PanelBody } from '@/components/ui/Panel';

import { Prose } from './Prose';

/** One paragraph of guide text under a label. */
export function ProsePanel({ label, children }: { label: string; children: string }) {
  return (
    <Panel label={label}>
      <PanelBody>
        <Prose>{children}</Prose>
      </PanelBody>
    </Panel>
  );
}
