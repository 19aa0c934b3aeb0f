import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/records/limits';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      bare
      icon="magnify"
      label={label}
      placeholder={label}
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
