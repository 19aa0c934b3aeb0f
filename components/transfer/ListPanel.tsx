import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ListPanelProps<Item> {
  label: string;
  note?: string;
  items: readonly Item[];
  visibleCount?: number;
  renderItem: (item: Item) => ReactElement;
}

/** Shows the first items, and opens the whole list in a sheet. Renders nothing for no items. */
export function ListPanel<Item>({
  label,
  note,
  items,
  visibleCount = 4,
  renderItem,
}: ListPanelProps<Item>) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <Panel label={label}>
        {note !== undefined && (
          <PanelBody>
            <Text variant="small" tone="soft">
              {note}
            </Text>
          </PanelBody>
        )}
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
        {items.length > visibleCount && (
          <Button
            variant="quiet"
            label={t('transfer.import.showAll', { total: items.length })}
            onPress={() => setOpen(true)}
          />
        )}
      </Panel>
      {isOpen && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <FlashList data={items} renderItem={({ item }) => renderItem(item)} tabIndex={0} />
        </Sheet>
      )}
    </>
  );
}
