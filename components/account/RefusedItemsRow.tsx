import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { getDeviceTimeZone } from '@/hooks/deviceCalendar';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { retryRefusedItems, type RefusedItem } from '@/hooks/useSyncStatus';
import type { RecordKind } from '@/types/records';

const RECORD_ROUTES = {
  spots: '/spot/[id]',
  trips: '/trip/[id]',
  catches: '/catch/[id]',
  lures: '/tackle-box/[id]',
  licences: '/licences/[id]',
  plans: '/plans/[id]',
} as const satisfies Record<RecordKind, string>;

function RefusedItemRow({ item, onNavigate }: { item: RefusedItem; onNavigate(): void }) {
  const { t } = useTranslation();
  const format = useFormat();

  function openRecord(): void {
    onNavigate();
    router.push({ pathname: RECORD_ROUTES[item.kind], params: { id: item.recordId } });
  }
  return (
    <Row
      title={t(`account.refused.kind.${item.kind}`)}
      detail={
        item.subject === 'record'
          ? t(`account.refused.record.${item.reason}`)
          : t(`account.refused.file.${item.reason}`)
      }
      trailing={format.dateAt(item.updatedAt, getDeviceTimeZone(), 'short')}
      onPress={item.isDeleted ? undefined : openRecord}
    />
  );
}

/** Opens the list of records and files that the server refused, with the reason for each. */
export function RefusedItemsRow({ items }: { items: RefusedItem[] }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const closeSheet = () => setOpen(false);
  const retry = useAction(retryRefusedItems);
  const title = t('account.refused.title', { count: items.length });
  const retryButton = (
    <Button label={t('common.tryAgain')} busy={retry.isBusy} onPress={() => retry.run()} />
  );
  return (
    <>
      <Row
        icon="cloud-alert-outline"
        tone="error"
        title={title}
        detail={t('account.refused.detail')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={title} footer={retryButton} onClose={closeSheet}>
          <FlashList
            data={items}
            renderItem={({ item }) => <RefusedItemRow item={item} onNavigate={closeSheet} />}
          />
        </Sheet>
      )}
    </>
  );
}
