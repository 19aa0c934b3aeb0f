import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MB } from '@/domain/api/limits';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { ImportFlow } from '@/hooks/useImport';

import { ImportHistory } from './ImportHistory';
import { TaskProgressBar } from './TaskProgressBar';

const FORMATS = [
  { key: 'spreadsheet', icon: 'table' },
  { key: 'otherApp', icon: 'cellphone' },
  { key: 'waypoints', icon: 'map-marker-outline' },
  { key: 'backup', icon: 'backup-restore' },
] as const;

export function ImportStart({ flow, refusal }: { flow: ImportFlow; refusal: string | null }) {
  const { t } = useTranslation();
  const footer = flow.progress ? (
    <TaskProgressBar {...flow.progress} />
  ) : (
    <Button
      icon="file-import-outline"
      label={t('transfer.import.choose')}
      onPress={flow.chooseFile}
    />
  );
  return (
    // The key scrolls a new refusal into view.
    <Screen key={refusal} title={t('transfer.import.title')} footer={footer}>
      {refusal ? (
        <Notice kind="error">{refusal}</Notice>
      ) : (
        <Text>{t('transfer.import.intro')}</Text>
      )}
      <Panel label={t('transfer.import.formats')}>
        {FORMATS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`transfer.import.${key}`)}
            detail={t(`transfer.import.${key}Detail`)}
          />
        ))}
        <PanelBody>
          <Text variant="small" tone="soft">
            {t('transfer.import.limits', {
              megabytes: IMPORT_LIMITS.fileBytes / MB,
              rows: IMPORT_LIMITS.rowCount,
            })}
          </Text>
        </PanelBody>
      </Panel>
      <ImportHistory flow={flow} />
    </Screen>
  );
}
