import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** While `when` holds, any way of leaving the screen asks first. */
export function UnsavedGuard({ when, onDiscard }: { when: boolean; onDiscard?: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
      onConfirm={() => {
        setLeaving(null);
        onDiscard?.();
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
