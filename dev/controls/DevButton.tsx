import { useAction } from '@/hooks/useAction';
import type { Phone } from '@/services/phone';

interface DevButtonProps {
  label: string;
  action: (phone: Phone) => unknown;
}

/** Disabled until its action has finished. */
export function DevButton({ label, action }: DevButtonProps) {
  const { run, isBusy } = useAction(async (phone) => action(phone));
  return (
    <button disabled={isBusy} onClick={() => void run()}>
      {label}
    </button>
  );
}
