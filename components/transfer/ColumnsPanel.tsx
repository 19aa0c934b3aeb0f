import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { SheetPreview } from '@/domain/transfer/previewImport';
import type { Column } from '@/domain/transfer/table/detectColumns';
import { SELECTABLE_FIELDS, type ImportChoices } from '@/types/transfer';
import { dotted } from '@/utils/dotted';

interface ColumnsPanelProps {
  sheet: SheetPreview;
  sheetIndex: number;
  isOnlySheet: boolean;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => unknown;
}

/** Shows how each non-empty column of a sheet is read, and lets the user correct it. */
export function ColumnsPanel({
  sheet,
  sheetIndex,
  isOnlySheet,
  choices,
  onChange,
}: ColumnsPanelProps) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const getTitle = ({ heading, index }: Column) =>
    heading || t('transfer.import.columnNumber', { number: index + 1 });
  const columns = sheet.isExcluded ? [] : sheet.columns.filter(({ samples }) => samples.length > 0);

  function toggleSheet() {
    const otherIndexes = choices.excludedSheetIndexes.filter((index) => index !== sheetIndex);
    onChange({
      excludedSheetIndexes: sheet.isExcluded ? otherIndexes : [...otherIndexes, sheetIndex],
    });
  }

  return (
    <>
      <Panel
        label={
          isOnlySheet
            ? t('transfer.import.columns')
            : t('transfer.import.sheetColumns', { sheet: sheet.name })
        }
      >
        {!isOnlySheet && (
          <ChoiceRow
            role="switch"
            title={t('transfer.import.includeSheet')}
            chosen={!sheet.isExcluded}
            onPress={toggleSheet}
          />
        )}
        {columns.map((column) => (
          <Row
            key={column.index}
            title={getTitle(column)}
            detail={
              <Text variant="small" tone="soft" numberOfLines={1}>
                {dotted(...[...new Set(column.samples)].slice(0, 3))}
              </Text>
            }
            trailing={t(`transfer.field.${column.field}`)}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </Panel>
      {editedColumn && (
        <ChoiceSheet
          label={getTitle(editedColumn)}
          options={[...new Set([...SELECTABLE_FIELDS, editedColumn.field])]}
          labelOf={(field) => t(`transfer.field.${field}`)}
          value={editedColumn.field}
          onChange={(field) =>
            onChange({
              columns: [...choices.columns, { sheetIndex, columnIndex: editedColumn.index, field }],
            })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
