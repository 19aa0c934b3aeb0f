import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** The Log tab's menu for adding, importing and exporting records. */
export function LogMenu() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();

  function openRoute(href: Href) {
    setOpen(false);
    router.push(href);
  }

  return (
    <>
      {isNarrow || isLargeText ? (
        <IconButton
          filled
          icon="plus"
          label={t('logbook.menu.title')}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Tag opens label={t('logbook.menu.title')} onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={t('logbook.menu.title')} onClose={() => setOpen(false)}>
          <Panel>
            <Row icon="fish" title={t('common.logCatch')} onPress={() => openRoute('/catch/new')} />
            <Row
              icon="history"
              title={t('logbook.menu.pastTrip')}
              onPress={() => openRoute('/trip/new')}
            />
            <Row
              icon="calendar-outline"
              title={t('session.form.planTitle')}
              detail={t('logbook.menu.planDetail')}
              onPress={() => openRoute({ pathname: '/trip/new', params: { kind: 'planned' } })}
            />
            <Row
              icon="bag-suitcase-outline"
              title={t('planning.title')}
              detail={t('planning.summary')}
              onPress={() => openRoute('/plans')}
            />
          </Panel>
          <Panel>
            <Row
              icon="file-import-outline"
              title={t('logbook.menu.import')}
              onPress={() => openRoute('/import')}
            />
            <Row
              icon="file-export-outline"
              title={t('logbook.menu.export')}
              onPress={() => openRoute('/export')}
            />
          </Panel>
        </Sheet>
      )}
    </>
  );
}

export function TransferButtons() {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="outlined"
        icon="file-import-outline"
        label={t('logbook.menu.import')}
        onPress={() => router.push('/import')}
      />
      <Button
        variant="quiet"
        label={t('logbook.menu.export')}
        onPress={() => router.push('/export')}
      />
    </>
  );
}
