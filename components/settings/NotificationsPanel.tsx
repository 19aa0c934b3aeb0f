import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import type { IconName } from '@/constants/iconPaths';
import { LEAD_TIMES_MS } from '@/constants/notifications';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import {
  changeNotificationSettings,
  useNotificationSettings,
} from '@/hooks/useNotificationSettings';
import { useChosenSpot } from '@/hooks/useSpots';
import type { NotificationKind, NotificationSettings, QuietHours } from '@/types/notifications';
import { HOUR_MS } from '@/utils/time';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function WindowOptions({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spot = useChosenSpot();
  return (
    <>
      {spot === null && (
        <PanelBody>
          <Notice>{t('device.notifications.noSpot')}</Notice>
        </PanelBody>
      )}
      <Picker
        look="row"
        icon="chart-bar"
        label={t('device.notifications.minimumBand.label')}
        options={['good', 'prime'] as const}
        labelOf={(band) => t(`device.notifications.minimumBand.${band}`)}
        value={settings.minimumBand}
        onChange={(minimumBand) => changeNotificationSettings({ minimumBand })}
      />
      <Picker
        look="row"
        icon="clock-outline"
        label={t('device.notifications.leadTime')}
        options={LEAD_TIMES_MS}
        labelOf={(leadTimeMs) =>
          t('device.notifications.leadTimeValue', { duration: format.duration(leadTimeMs) })
        }
        value={settings.leadTimeMs}
        onChange={(leadTimeMs) => changeNotificationSettings({ leadTimeMs })}
      />
    </>
  );
}

function QuietHoursOptions({ quietHours }: { quietHours: QuietHours }) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatHour = (hour: number) => format.time(hour * HOUR_MS, 'UTC');
  const changeQuietHours = (changes: Partial<QuietHours>) =>
    changeNotificationSettings({ quietHours: { ...quietHours, ...changes } });
  return (
    <>
      <ChoiceRow
        role="switch"
        icon="bell-off-outline"
        title={t('device.notifications.quietHours.name')}
        detail={t('device.notifications.quietHours.detail')}
        chosen={quietHours.isEnabled}
        onPress={() => changeQuietHours({ isEnabled: !quietHours.isEnabled })}
      />
      {quietHours.isEnabled && (
        <>
          <Picker
            look="row"
            icon="weather-night"
            label={t('device.notifications.quietHours.start')}
            options={HOURS}
            labelOf={formatHour}
            value={quietHours.startHour}
            onChange={(startHour) => changeQuietHours({ startHour })}
          />
          <Picker
            look="row"
            icon="weather-sunny"
            label={t('device.notifications.quietHours.end')}
            options={HOURS}
            labelOf={formatHour}
            value={quietHours.endHour}
            onChange={(endHour) => changeQuietHours({ endHour })}
          />
        </>
      )}
    </>
  );
}

export function NotificationsPanel() {
  const { t } = useTranslation();
  const { settings, isDenied, toggleKind, toggleLockScreen } = useNotificationSettings();
  const openSettings = useAction(async () => Linking.openSettings());
  const renderSwitch = (kind: NotificationKind, icon: IconName) => (
    <ChoiceRow
      role="switch"
      icon={icon}
      title={t(`device.notifications.${kind}.name`)}
      detail={t(`device.notifications.${kind}.detail`)}
      chosen={settings.enabledKinds.includes(kind)}
      onPress={() => toggleKind(kind)}
    />
  );
  return (
    <Panel label={t('device.notifications.title')}>
      {isDenied && (
        <PanelBody>
          <Notice
            kind="caution"
            action={{ label: t('common.openSettings'), onPress: openSettings.run }}
          >
            {t('device.notifications.denied')}
          </Notice>
        </PanelBody>
      )}
      {renderSwitch('window', 'bell-outline')}
      {settings.enabledKinds.includes('window') && <WindowOptions settings={settings} />}
      {renderSwitch('licence', 'card-account-details-outline')}
      {renderSwitch('session', 'timer-outline')}
      {settings.enabledKinds.length > 0 && <QuietHoursOptions quietHours={settings.quietHours} />}
      <ChoiceRow
        role="switch"
        icon="cellphone"
        title={t('device.notifications.lockScreen.name')}
        detail={t('device.notifications.lockScreen.detail')}
        chosen={settings.showsSessionOnLockScreen}
        onPress={toggleLockScreen}
      />
    </Panel>
  );
}
