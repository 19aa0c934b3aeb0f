import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Button, ButtonRow } from '@/components/ui/Button';
import { goBack, Screen } from '@/components/ui/Screen';
import { GAP, GUTTER } from '@/constants/theme';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useShareLicence } from '@/hooks/useLicences';
import { useMediaUri } from '@/hooks/useMediaUri';
import { usePhone } from '@/hooks/usePhone';
import type { Licence } from '@/types/records';

import { LicenceValidity } from './LicenceValidity';

export function LicenceViewer({ licence }: { licence: Licence }) {
  const { t } = useTranslation();
  const { id, title, fileKey } = licence;
  const uri = useMediaUri(fileKey);
  const share = useShareLicence();
  const deletion = useDeleteWithUndo(t('licences.deleted'), goBack);

  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.push({ pathname: '/licences/edit', params: { id } })}
      />
      <Button
        variant="outlined"
        icon="share-variant-outline"
        label={t('licences.share')}
        disabled={!uri}
        onPress={() => uri && share.run(licence, uri)}
      />
    </ButtonRow>
  );
  const deleteButton = (
    <IconButton
      icon="delete-outline"
      tone="soft"
      label={t('licences.delete')}
      onPress={() =>
        deletion.run({ kind: 'licences', id, remove: true }, { kind: 'licences', id, put: licence })
      }
    />
  );
  return (
    <Screen title={title} scroll={false} action={deleteButton} footer={footer}>
      <View style={styles.validity}>
        <LicenceValidity licence={licence} />
      </View>
      {uri === undefined ? <Loading /> : <LicenceDocument key={uri} uri={uri} title={title} />}
    </Screen>
  );
}

function LicenceDocument({ uri, title }: { uri: string | null; title: string }) {
  const { t } = useTranslation();
  const { PdfViewer } = usePhone();
  const [hasFailed, setFailed] = useState(false);
  if (uri !== null && !hasFailed)
    return <PdfViewer uri={uri} title={title} onError={() => setFailed(true)} />;

  const problem = hasFailed ? 'unreadable' : 'notDownloaded';
  return (
    <EmptyState
      icon={hasFailed ? 'file-pdf-box' : 'cloud-off-outline'}
      title={t(`licences.${problem}.title`)}
      message={t(`licences.${problem}.message`)}
    />
  );
}

const styles = StyleSheet.create({ validity: { paddingHorizontal: GUTTER, paddingBottom: GAP } });
