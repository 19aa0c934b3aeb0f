import { useTranslation } from 'react-i18next';

import { BestOwnedRow, BoxGapRow } from '@/components/advice/BoxAdviceRows';
import { TargetTag } from '@/components/species/TargetTag';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useBoxAdvice, useSelectedAdvice } from '@/hooks/useAdvice';

/** The best owned lure for the selected target and spot, and the one gap worth filling. */
export function BoxAdvicePanel() {
  const { t } = useTranslation();
  const { spotSite, advice, isLoading } = useSelectedAdvice();
  const boxAdvice = useBoxAdvice(advice);
  if (isLoading) return null;

  function getEmptyMessage(): string {
    if (!spotSite) return t('lures.browse.needsSpot');
    if (!advice) return t('advice.unknownHere');
    return t(boxAdvice ? 'advice.box.none' : 'advice.box.noUsableLure');
  }

  return (
    <Panel label={t('common.today')} action={<TargetTag place={spotSite?.spot} />}>
      {boxAdvice?.best ? (
        <BestOwnedRow {...boxAdvice.best} />
      ) : (
        <PanelBody>
          <Text tone="soft">{getEmptyMessage()}</Text>
        </PanelBody>
      )}
      {boxAdvice?.gap && <BoxGapRow {...boxAdvice.gap} />}
    </Panel>
  );
}
