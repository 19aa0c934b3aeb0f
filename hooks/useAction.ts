import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Phone } from '@/services/phone';

import { usePhone } from './usePhone';
import { showToast } from './useToast';

/**
 * Wraps what a tap sets off. A second tap is ignored while it runs, and a failure is shown and
 * reported, after which `run` resolves to `undefined`.
 */
export function useAction<Args extends unknown[], Result>(
  action: (phone: Phone, ...args: Args) => Promise<Result>,
) {
  const phone = usePhone();
  const { t } = useTranslation();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(...args: Args): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await action(phone, ...args);
    } catch (error) {
      phone.crashes.record(error);
      showToast({ message: t('common.actionFailed'), isError: true });
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, isBusy };
}
