import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { describeProblem, type ImportFlow, type OpenedLog } from '@/hooks/useImport';
import type { Question, QuestionKind } from '@/types/transfer';

import { ColumnsPanel } from './ColumnsPanel';
import { ListPanel } from './ListPanel';
import { isEmptyPlan, PlanSummary } from './PlanSummary';
import { PreviewScreen } from './PreviewScreen';
import { QuestionSection } from './QuestionSection';
import { RecordSamples } from './RecordSamples';
import { UnknownSpeciesRow } from './UnknownSpeciesRow';
import { UnlocatedPlacesPanel } from './UnlocatedPlacesPanel';

const isUnanswered = ({ answer }: Question) => answer === null;

/** The kinds that can block the import come first. `unknownSpecies` has a panel of its own. */
const QUESTION_ORDER: QuestionKind[] = [
  'dateOrder',
  'missingSpecies',
  'unit',
  'missingDate',
  'noFish',
  'water',
  'species',
];

export function LogPreview({ flow, log }: { flow: ImportFlow; log: OpenedLog }) {
  const { t } = useTranslation();
  const { plan, questions, problems, sheets, unlocatedPlaces } = log.preview;
  const answerQuestion = (question: Question) =>
    flow.changeChoices(log, { answers: [...log.choices.answers, question] });

  const importButton = (
    <Button
      label={t('transfer.import.confirm')}
      disabled={isEmptyPlan(plan) || questions.some(isUnanswered)}
      onPress={() => flow.importLog(log)}
    />
  );
  return (
    <PreviewScreen flow={flow} fileName={log.fileName} mainButton={importButton}>
      <PlanSummary plan={plan} />
      <ListPanel
        label={t('transfer.import.questions')}
        items={QUESTION_ORDER.flatMap((kind) =>
          questions.filter((question) => question.kind === kind),
        )}
        visibleCount={12}
        renderItem={(question) => <QuestionSection question={question} onAnswer={answerQuestion} />}
      />
      {!isEmptyPlan(plan) && (
        <UnlocatedPlacesPanel
          places={unlocatedPlaces}
          pins={log.choices.pins}
          onChange={(pins) => flow.changeChoices(log, { pins })}
        />
      )}
      <ListPanel
        label={t('transfer.import.problems')}
        items={problems}
        renderItem={(problem) => (
          <PanelBody>
            <Text variant="small">{describeProblem(t, problem)}</Text>
          </PanelBody>
        )}
      />
      <RecordSamples plan={plan} />
      <ListPanel
        label={t('transfer.import.otherSpecies')}
        note={t('transfer.import.otherSpeciesDetail')}
        items={questions.filter((question) => question.kind === 'unknownSpecies')}
        renderItem={(question) => (
          <UnknownSpeciesRow question={question} onAnswer={answerQuestion} />
        )}
      />
      {sheets.map((sheet, sheetIndex) => (
        <ColumnsPanel
          key={sheetIndex}
          sheet={sheet}
          sheetIndex={sheetIndex}
          isOnlySheet={sheets.length === 1}
          choices={log.choices}
          onChange={(changes) => flow.changeChoices(log, changes)}
        />
      ))}
    </PreviewScreen>
  );
}
