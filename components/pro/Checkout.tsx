import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { usePaywall } from '@/hooks/usePaywall';
import { showToast } from '@/hooks/useToast';
import type { Billing } from '@/types/billing';

interface CheckoutProps {
  billing: Billing;
  onPro?: () => void;
}

export function Checkout({ billing, onPro }: CheckoutProps) {
  const { t } = useTranslation();
  const [chosenId, choose] = useState<string>();
  const { offers, order, outcome } = usePaywall(billing, (how) => {
    showToast({ message: t(`pro.outcome.${how}`) });
    onPro?.();
  });

  if (offers.isPending) return <Loading />;
  if (offers.isError) {
    return (
      <Notice kind="error" action={{ label: t('common.tryAgain'), onPress: offers.refetch }}>
        {t('pro.outcome.unreachable')}
      </Notice>
    );
  }
  const offerId = chosenId ?? offers.data[0]?.id;
  const restore = (
    <Button
      variant="outlined"
      label={t('pro.restore')}
      disabled={order.isPending}
      onPress={() => order.mutate('restore')}
    />
  );
  return (
    <>
      {outcome && (
        <Notice kind={outcome === 'refused' || outcome === 'unreachable' ? 'error' : 'info'}>
          {t(`pro.outcome.${outcome}`)}
        </Notice>
      )}
      {offerId === undefined ? (
        restore
      ) : (
        <>
          <View role="radiogroup" aria-label={t('pro.plans')}>
            <Panel>
              {offers.data.map(({ id, period, price }) => (
                <ChoiceRow
                  key={id}
                  title={t(`pro.period.${period}`)}
                  detail={t(`pro.price.${period}`, { price })}
                  chosen={id === offerId}
                  onPress={() => choose(id)}
                />
              ))}
            </Panel>
          </View>
          <Text variant="caption" tone="soft" align="center">
            {t('pro.renews')}
          </Text>
          <ButtonRow>
            {restore}
            <Button
              label={t('pro.subscribe')}
              busy={order.isPending}
              onPress={() => order.mutate({ offerId })}
            />
          </ButtonRow>
        </>
      )}
    </>
  );
}
