import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { fromStock } from '@/domain/lures/lureUse';
import { useAddToBox, useTackleBox } from '@/hooks/useTackleBox';
import type { LureId } from '@/types/guideIds';

export function LureActions({ id }: { id: LureId }) {
  const { t } = useTranslation();
  const isOwned = useTackleBox()?.some(({ stockId }) => stockId === id);
  const addAction = useAddToBox();
  return (
    <ButtonRow>
      <Button
        label={t('lures.entry.log')}
        onPress={() => router.push({ pathname: '/catch/new', params: { lure: id } })}
      />
      {isOwned ? (
        <Button
          variant="outlined"
          icon="check"
          label={t('lures.box.inBox')}
          onPress={() => router.push('/tackle-box')}
        />
      ) : (
        <Button
          variant="outlined"
          label={t('lures.box.add')}
          busy={addAction.isBusy}
          onPress={() => addAction.run(fromStock(id))}
        />
      )}
    </ButtonRow>
  );
}
