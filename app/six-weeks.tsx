import { useTranslation } from 'react-i18next';

import { OutlookScreen } from '@/components/forecast/OutlookScreen';
import { ProOnly } from '@/components/pro/ProOnly';
import { SixWeeks } from '@/components/sixWeeks/SixWeeks';

export default function SixWeeksRoute() {
  const { t } = useTranslation();
  return (
    <ProOnly feature="sixWeeks">
      <OutlookScreen title={t('forecast.sixWeeks.title')}>
        {(outlook) => <SixWeeks outlook={outlook} />}
      </OutlookScreen>
    </ProOnly>
  );
}
