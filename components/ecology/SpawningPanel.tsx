import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { SpawningStatus } from '@/domain/ecology/getSpawningStatus';
import { useFormat } from '@/hooks/useFormat';
import type { FishId } from '@/types/guideIds';

export function SpawningPanel({
  speciesId,
  status,
}: {
  speciesId: FishId;
  status: SpawningStatus | null;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel label={t('insights.ecology.spawning.title')}>
      <PanelBody>
        {status && (
          <Text variant="title" tone={status.phase === 'during' ? 'fair' : 'text'}>
            {t(`insights.ecology.spawning.phase.${status.phase}`)}
          </Text>
        )}
        <Text>
          {status
            ? t(`insights.ecology.spawning.advice.${status.phase}`)
            : t('insights.ecology.spawning.none')}
        </Text>
      </PanelBody>
      {status && (
        <FactRow
          label={t('insights.ecology.spawning.phase.during')}
          value={t('insights.ecology.spawning.period', {
            from: format.date(status.from, 'short'),
            to: format.date(status.to, 'short'),
          })}
        />
      )}
      <Row
        icon="gavel"
        title={t('insights.ecology.spawning.rules')}
        onPress={() =>
          router.push({ pathname: '/guide/fish/[id]', params: { id: speciesId, view: 'rules' } })
        }
      />
    </Panel>
  );
}
