import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OutlookScreen } from '@/components/forecast/OutlookScreen';
import { Why } from '@/components/why/Why';

export default function WhyRoute() {
  const { t } = useTranslation();
  const { at } = useLocalSearchParams<{ at?: string }>();
  return (
    <OutlookScreen title={t('why.title')}>
      {(outlook) => <Why outlook={outlook} askedAt={Number(at)} />}
    </OutlookScreen>
  );
}
