import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { useAreaDownload, useAreaOffer } from '@/hooks/useAreaDownloads';
import { useFormat } from '@/hooks/useFormat';
import { usePhone } from '@/hooks/usePhone';
import type { Bounds } from '@/types/map';
import { dotted } from '@/utils/dotted';

import { formatMegabytes } from './formatMegabytes';

/** Offers the download of `bounds`, or says why there is none. */
export function AreaOffer({ name, bounds }: { name: string; bounds: Bounds }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [id] = useState(usePhone().newId);
  const offer = useAreaOffer(bounds);
  const { startDownload, isRunning, failure } = useAreaDownload({ id, name, bounds });

  switch (offer.status) {
    case 'needs-sign-in':
      return <SignInOffer message={t('map.offline.signIn')} />;
    case 'loading':
      return <Loading />;
    case 'no-detail':
      return <Notice icon="map-outline">{t('map.offline.noDetail')}</Notice>;
    case 'too-large':
      return <Notice icon="magnify-plus-outline">{t('map.offline.tooLarge')}</Notice>;
    case 'failed':
      return (
        <Notice
          icon="cloud-off-outline"
          action={{ label: t('common.tryAgain'), onPress: offer.retry }}
        >
          {t('map.offline.lookupFailed')}
        </Notice>
      );
    case 'available':
      return (
        <Panel label={t('map.offline.thisArea')} action={name}>
          <FactRow
            label={t('map.offline.contents')}
            value={dotted(
              offer.tileSets.some((tileSet) => tileSet.name !== 'depth') && t('map.offline.base'),
              offer.tileSets.some((tileSet) => tileSet.name === 'depth') && t('map.offline.depth'),
            )}
          />
          <FactRow
            label={t('map.offline.size')}
            value={formatMegabytes(t, format, offer.totalBytes)}
          />
          <PanelBody>
            {failure && <Notice kind="error">{t('common.actionFailed')}</Notice>}
            <Button
              icon="download-outline"
              label={t('map.offline.download')}
              busy={isRunning}
              onPress={startDownload}
            />
          </PanelBody>
        </Panel>
      );
  }
}
