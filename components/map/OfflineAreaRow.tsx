import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { isAreaComplete, type OfflineArea } from '@/domain/map/offlineArea';
import { useAreaDownload } from '@/hooks/useAreaDownloads';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';

import { formatMegabytes } from './formatMegabytes';

export function OfflineAreaRow({ area, onShow }: { area: OfflineArea; onShow: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const download = useAreaDownload(area);
  const [isConfirmingDelete, setConfirmingDelete] = useState(false);
  const isComplete = isAreaComplete(area);
  const saved = formatMegabytes(t, format, area.savedBytes);
  const total = formatMegabytes(t, format, area.totalBytes);
  const statusText = isComplete
    ? dotted(t('map.offline.status.complete'), total)
    : dotted(
        t(download.isRunning ? 'map.offline.status.downloading' : 'map.offline.status.stopped'),
        t('map.offline.progress', { saved, total }),
      );

  function confirmDelete() {
    setConfirmingDelete(false);
    return download.deletion.run();
  }

  return (
    <PanelBody>
      <View>
        <Text variant="strong">{area.name}</Text>
        <Text variant="small" tone="soft">
          {statusText}
        </Text>
      </View>
      {!isComplete && (
        <Meter
          share={area.savedBytes / area.totalBytes}
          tone={download.isRunning ? 'accent' : 'soft'}
        />
      )}
      {download.failure && (
        <Notice kind="error">{t(`map.offline.failure.${download.failure}`)}</Notice>
      )}
      <ChipRow>
        {isComplete && <Chip icon="map-outline" label={t('map.offline.show')} onPress={onShow} />}
        {!isComplete && download.isRunning && (
          <Chip icon="close" label={t('common.cancel')} onPress={download.cancelDownload} />
        )}
        {!isComplete && !download.isRunning && download.canStart && (
          <Chip
            icon="download-outline"
            label={t('map.offline.resume')}
            onPress={download.startDownload}
          />
        )}
        <Chip
          icon="delete-outline"
          label={t('common.delete')}
          onPress={() => setConfirmingDelete(true)}
        />
      </ChipRow>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('map.offline.deleteTitle', { name: area.name })}
          message={t('map.offline.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDelete}
          onClose={() => setConfirmingDelete(false)}
        />
      )}
    </PanelBody>
  );
}
