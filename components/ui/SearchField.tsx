import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/records/limits';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  return (
    <TextField
      bare
      icon="magnify"
      label={label}
      placeholder={isNarrow || isLargeText ? t('common.search') : label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.nameChars}
      autoCorrect={false}
      enterKeyHint="search"
      suffix={
        value !== '' && (
          <IconButton
            icon="close"
            size={20}
            tone="soft"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
