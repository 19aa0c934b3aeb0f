import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { getLastActivity } from '@/domain/log/tripRules';
import { useFormat } from '@/hooks/useFormat';
import type { Session } from '@/hooks/useSession';
import { useConfirmSession } from '@/hooks/useSessionActions';

interface ForgottenSessionProps {
  session: Session;
  onEnd: () => void;
}

export function ForgottenSession({ session: { trip, catches }, onEnd }: ForgottenSessionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmSession = useConfirmSession();
  const lastActivity = getLastActivity(trip, catches);
  return (
    <Panel label={t('session.forgotten.title')}>
      <PanelBody>
        <Text>
          {t('session.forgotten.message', {
            date: format.dateAt(lastActivity, trip.timeZone, 'medium'),
            time: format.time(lastActivity, trip.timeZone),
          })}
        </Text>
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('session.forgotten.continue')}
            onPress={() => confirmSession.run(trip)}
          />
          <Button label={t('session.forgotten.setEnd')} onPress={onEnd} />
        </ButtonRow>
      </PanelBody>
    </Panel>
  );
}
