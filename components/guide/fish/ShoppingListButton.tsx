import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { SPECIES } from '@/data/species';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useShoppingItem } from '@/hooks/useShoppingItem';
import type { FishGuide } from '@/types/fishGuide';
import type { Setup } from '@/types/tackle';

import { buildShoppingList, formatShoppingList } from './formatShoppingList';

interface ShoppingListProps {
  guide: FishGuide;
  setup: Setup;
}

export function ShoppingListButton(props: ShoppingListProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="clipboard-check-outline"
        label={t('guide.shopping.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShoppingListSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ShoppingListSheet({ guide, setup, onClose }: ShoppingListProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const heading = t('guide.shopping.heading', {
    fish: format.name(SPECIES[guide.id]),
    method: t(`tackle.method.${setup.method}`),
  });
  const sections = buildShoppingList(guide, setup, t, format);
  const shareList = useAction((phone) => phone.shareText(formatShoppingList(heading, sections)));
  return (
    <Sheet
      title={heading}
      onClose={onClose}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('guide.shopping.share')}
          busy={shareList.isBusy}
          onPress={shareList.run}
        />
      }
    >
      {sections.map(({ title, items }, sectionIndex) => (
        <Panel key={title} label={title}>
          {items.map(({ name, detail }, index) => (
            <ChecklistRow
              key={index}
              itemId={[guide.id, setup.method, sectionIndex, index].join('/')}
              title={name}
              detail={detail}
            />
          ))}
        </Panel>
      ))}
    </Sheet>
  );
}

function ChecklistRow({ itemId, ...props }: { itemId: string; title: string; detail?: string }) {
  const { isChecked, toggleChecked } = useShoppingItem(itemId);
  return <ChoiceRow {...props} role="checkbox" chosen={isChecked} onPress={toggleChecked} />;
}
