import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePhone } from '@/hooks/usePhone';
import { useSetting } from '@/hooks/useSettings';

import { Checkout } from './Checkout';
import { ProFeatures, type ProFeature } from './ProFeatures';

interface PaywallProps {
  /** What the angler was reaching for, which then makes the headline. */
  feature?: ProFeature;
  onPro?: () => void;
}

export function Paywall({ feature, onPro }: PaywallProps) {
  const { t } = useTranslation();
  const { billing } = usePhone();
  const isPro = useSetting('isPro');
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const offer = billing ? (
    <Checkout billing={billing} onPro={onPro} />
  ) : (
    <Notice>{t('pro.notOnSale')}</Notice>
  );
  const purchaseSection = isPro ? <Notice icon="check">{t('pro.active')}</Notice> : offer;
  // As a footer, the plans would fill most of a small screen.
  const isPinned = !isNarrow && !isLargeText;
  return (
    <Screen title={t('pro.title')} footer={isPinned && purchaseSection}>
      <Text variant="headline">
        {feature ? t(`pro.features.${feature}.title`) : t('pro.headline')}
      </Text>
      <Text variant="small" tone="soft">
        {t('pro.staysFree')}
      </Text>
      <ProFeatures />
      {!isPinned && purchaseSection}
    </Screen>
  );
}
