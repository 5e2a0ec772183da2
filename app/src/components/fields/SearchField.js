import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';

const TYPING_PAUSE_MS = 200;

export function SearchField({ label, placeholder = label, value, onChange, onSubmit, ...input }) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      icon="search"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit && (() => onSubmit())}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        value !== '' && <IconButton plain icon="close" label={t('field.clearSearch')} onPress={() => onChange('')} />
      }
      {...input}
    />
  );
}

/** What a SearchField holds (`text`), and what to ask the server for once the typing pauses (`query`). */
export function useSearch(initial = '') {
  const [text, setText] = useState(initial);
  const [query, setQuery] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, query };
}
