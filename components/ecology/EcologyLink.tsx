import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useSetting } from '@/hooks/useSettings';
import type { FishId } from '@/types/guideIds';

/** Without `speciesId`, the ecology screen follows the selected target. */
export function EcologyLink({ speciesId }: { speciesId?: FishId }) {
  const { t } = useTranslation();
  const isPro = useSetting('isPro');
  const params = speciesId ? { species: speciesId } : {};
  return (
    <Panel>
      <Row
        icon="leaf"
        title={t('insights.ecology.link')}
        detail={t('pro.features.ecology.detail')}
        trailing={!isPro && <Tag icon="lock-outline" label={t('pro.tag')} />}
        onPress={() => router.push({ pathname: '/ecology', params })}
      />
    </Panel>
  );
}
