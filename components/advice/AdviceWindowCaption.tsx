import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Spell } from '@/domain/bite/windows';
import { useFormat } from '@/hooks/useFormat';

interface AdviceWindowCaptionProps {
  adviceWindow: Spell | null;
  timeZone: string;
}

/** Names the window that advice is for. Renders nothing if the advice is for the present. */
export function AdviceWindowCaption({ adviceWindow, timeZone }: AdviceWindowCaptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!adviceWindow) return null;
  const times = format.timeSpan(adviceWindow.start, adviceWindow.end, timeZone);
  return (
    <Text variant="smallStrong" tone="soft">
      {t('advice.forWindow', { times })}
    </Text>
  );
}
