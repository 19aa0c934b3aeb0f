import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { shareAccountExport } from '@/hooks/accountActions';
import { useAccountRequest } from '@/hooks/useAccountRequest';

interface LogExportRowProps {
  /** Closes the enclosing sheet, which would otherwise cover the export screen. */
  onNavigate?(): void;
}

export function LogExportRow({ onNavigate }: LogExportRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      icon="file-export-outline"
      title={t('account.export.log')}
      detail={t('account.export.logDetail')}
      onPress={() => {
        onNavigate?.();
        router.push('/export');
      }}
    />
  );
}

export function AccountExportRow() {
  const { t } = useTranslation();
  const { run, isBusy, errorMessage } = useAccountRequest(shareAccountExport);
  const detail = errorMessage ? (
    <Text variant="small" tone="error" role="alert">
      {errorMessage}
    </Text>
  ) : (
    t(isBusy ? 'account.export.downloading' : 'account.export.accountDetail')
  );
  return (
    <Row
      icon="download-outline"
      title={t('account.export.account')}
      detail={detail}
      onPress={() => run()}
    />
  );
}
