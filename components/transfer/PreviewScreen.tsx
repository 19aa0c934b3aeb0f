import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { ImportFlow } from '@/hooks/useImport';

import { TaskProgressBar } from './TaskProgressBar';

interface PreviewScreenProps {
  flow: ImportFlow;
  fileName?: string;
  mainButton: ReactNode;
  children: ReactNode;
}

/** The frame of every step after a file was picked. Back returns to the first step. */
export function PreviewScreen({ flow, fileName, mainButton, children }: PreviewScreenProps) {
  const { t } = useTranslation();
  const footer = flow.progress ? (
    <TaskProgressBar {...flow.progress} />
  ) : (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('transfer.import.chooseAnother')}
        onPress={flow.chooseFile}
      />
      {mainButton}
    </ButtonRow>
  );
  return (
    <Screen
      title={t('transfer.import.title')}
      subtitle={fileName}
      footer={footer}
      onBack={flow.closeFile}
    >
      {children}
    </Screen>
  );
}
