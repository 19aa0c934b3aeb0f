import { useTranslation } from 'react-i18next';

import { ForecastLinks } from '@/components/forecast/ForecastLinks';
import { OutlookScreen } from '@/components/forecast/OutlookScreen';
import { TenDays } from '@/components/forecast/TenDays';

export default function ForecastRoute() {
  const { t } = useTranslation();
  return (
    <OutlookScreen title={t('forecast.title')} header={<ForecastLinks />}>
      {(outlook) => <TenDays outlook={outlook} />}
    </OutlookScreen>
  );
}
