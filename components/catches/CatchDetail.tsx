import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { goBack, Screen } from '@/components/ui/Screen';
import { hasPlace } from '@/domain/log/catchPlace';
import { useAction } from '@/hooks/useAction';
import { useDeleteCatch, type StoredCatch } from '@/hooks/useCatch';

import { CatchCard } from './CatchCard';
import { CatchFacts } from './CatchFacts';
import { SavedConditions } from './SavedConditions';

export function CatchDetail({ record, award, trip }: StoredCatch) {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const deleteCatch = useDeleteCatch(goBack);
  const shareCard = useAction(async ({ files, shareFile }) => {
    const uri = await captureRef(cardRef, { format: 'png' });
    // iOS returns a path without a scheme.
    const bytes = await files
      .readBytes(uri.startsWith('/') ? `file://${uri}` : uri)
      .finally(() => releaseCapture(uri));
    await shareFile({ name: 'evenrise-catch.png', mimeType: 'image/png', chunks: [bytes] });
  });

  const deleteButton = (
    <IconButton
      icon="delete-outline"
      tone="soft"
      label={t('logbook.detail.delete')}
      onPress={() => deleteCatch.run(record)}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.push({ pathname: '/catch/edit/[id]', params: { id: record.id } })}
      />
      <Button
        icon="share-variant-outline"
        label={t('logbook.detail.share')}
        busy={shareCard.isBusy}
        onPress={shareCard.run}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('logbook.detail.title')} action={deleteButton} footer={footer}>
      <Panel>
        <CatchCard ref={cardRef} record={record} award={award} />
      </Panel>
      <CatchFacts record={record} trip={trip} />
      <SavedConditions
        label={t('logbook.conditions.title')}
        snapshot={record.conditions}
        timeZone={record.timeZone}
        hasPlace={hasPlace(record)}
        isTimeUnknown={record.isTimeUnknown}
      />
    </Screen>
  );
}
