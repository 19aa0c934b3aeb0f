import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Caution } from '@/domain/bite/cautions';
import { useFormat } from '@/hooks/useFormat';
import type { Instant } from '@/types/measures';

interface CautionsProps {
  cautions: readonly Caution[];
  now: Instant;
  timeZone: string;
}

export function Cautions({ cautions, now, timeZone }: CautionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (cautions.length === 0) return null;
  return (
    <Notice kind="caution">
      {cautions.map(({ code, from }) => {
        const name = t(`forecast.caution.${code}.name`);
        return (
          <Text key={code} variant="small">
            <Text variant="smallStrong">
              {from > now
                ? t('forecast.cautionFrom', { name, time: format.time(from, timeZone) })
                : t('forecast.cautionNow', { name })}
            </Text>{' '}
            {t(`forecast.caution.${code}.advice`)}
          </Text>
        );
      })}
    </Notice>
  );
}
