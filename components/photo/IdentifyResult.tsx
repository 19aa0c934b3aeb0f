import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { getFullFrame, getInsetFrame } from '@/domain/photo/frame';
import { getBoundingRect } from '@/domain/photo/geometry';
import { getRegionCorners } from '@/domain/photo/sampleRegion';
import { useOriginChoice } from '@/hooks/useOriginChoice';
import { usePhotoAnalysis, usePhotoLearning } from '@/hooks/usePhotoAnalysis';
import type { PhotoInput } from '@/hooks/usePhotoInput';
import type { PixelRect, UprightPhoto } from '@/types/photoAnalysis';

import { CandidateList } from './CandidateList';
import { FrameEditor } from './FrameEditor';
import { PhotoPreview } from './PhotoPreview';

interface IdentifyResultProps {
  photo: UprightPhoto;
  input: PhotoInput;
}

export function IdentifyResult({ photo, input }: IdentifyResultProps) {
  const { t } = useTranslation();
  const originChoice = useOriginChoice();
  const [frame, setFrame] = useState<PixelRect | null>(null);
  const [isFraming, setFraming] = useState(false);
  const [isFishConfirmed, setFishConfirmed] = useState(false);
  const searchedRect = frame ?? getFullFrame(photo);
  const query = usePhotoAnalysis(photo, searchedRect, input.storedKey);
  const analysis = query.data?.analysis;
  const subject = analysis?.hasFish
    ? getBoundingRect(getRegionCorners(analysis.crop), photo)
    : searchedRect;
  const preview = { photo, subject };
  usePhotoLearning(query.isSuccess && !isFraming);

  if (isFraming) {
    return (
      <FrameEditor
        photo={photo}
        initialFrame={frame ?? getInsetFrame(photo)}
        onConfirm={(confirmedFrame) => {
          setFrame(confirmedFrame);
          setFraming(false);
        }}
        onCancel={() => setFraming(false)}
      />
    );
  }

  function renderResult() {
    if (query.isError) {
      return (
        <Notice kind="error" action={{ label: t('common.tryAgain'), onPress: query.refetch }}>
          {t('photo.identify.failed')}
        </Notice>
      );
    }
    if (!query.data) return <Loading />;
    if (!query.data.analysis.hasFish && !isFishConfirmed) {
      return (
        <EmptyState
          icon="image-search-outline"
          title={t('photo.identify.noFish.title')}
          message={t('photo.identify.noFish.message')}
        >
          <Button variant="outlined" label={t('photo.changePhoto')} onPress={input.clearPhoto} />
          <Button
            variant="quiet"
            label={t('photo.identify.noFish.override')}
            onPress={() => setFishConfirmed(true)}
          />
        </EmptyState>
      );
    }
    return (
      <CandidateList
        preview={preview}
        features={query.data.analysis}
        examples={query.data.examples}
        originChoice={originChoice}
        onChoose={(speciesId) => input.sendToCatchForm({ speciesId })}
      />
    );
  }

  return (
    <Screen
      title={t('photo.identify.title')}
      action={
        <IconButton
          icon="image-outline"
          label={t('photo.changePhoto')}
          onPress={input.clearPhoto}
        />
      }
      footer={
        <Button
          variant="outlined"
          icon="crop"
          label={t('photo.frame.title')}
          onPress={() => setFraming(true)}
        />
      }
    >
      <PhotoPreview {...preview} />
      <Suspense fallback={<Loading />}>{renderResult()}</Suspense>
    </Screen>
  );
}
