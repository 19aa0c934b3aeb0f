import { BackupPreview } from '@/components/transfer/BackupPreview';
import { ImportResult, RestoreResult } from '@/components/transfer/ImportResult';
import { ImportStart } from '@/components/transfer/ImportStart';
import { LogPreview } from '@/components/transfer/LogPreview';
import { useImport } from '@/hooks/useImport';

export default function ImportRoute() {
  const flow = useImport();
  const { state } = flow;
  switch (state.type) {
    case 'start':
      return <ImportStart flow={flow} refusal={state.refusal} />;
    case 'log':
      return <LogPreview flow={flow} log={state} />;
    case 'backup':
      return <BackupPreview flow={flow} opened={state} />;
    case 'imported':
      return <ImportResult flow={flow} entry={state.entry} />;
    case 'restored':
      return <RestoreResult flow={flow} summary={state.summary} />;
  }
}
