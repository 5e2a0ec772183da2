import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { Field, formField } from './Field';
import { Input } from './Input';

const EXACT = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { ...EXACT, inputMode: 'url' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, mono: true },
  digits: { inputMode: 'numeric', mono: true },
};

export const TextField = formField(function TextControl({
  label,
  optional,
  action,
  hint,
  error,
  kind,
  value,
  onChange,
  onSubmit,
  ...input
}) {
  return (
    <Field {...{ label, optional, action, hint, error }}>
      <Input
        label={label}
        invalid={error}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        autoComplete="off"
        {...KEYBOARDS[kind]}
        {...input}
      />
    </Field>
  );
});

/** `isNew` lets a password manager offer to make one. */
export function PasswordField({ isNew, ...field }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed"
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          plain
          icon={isShown ? 'eye-off' : 'eye'}
          label={t(isShown ? 'field.hidePassword' : 'field.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...EXACT}
      {...field}
    />
  );
}
