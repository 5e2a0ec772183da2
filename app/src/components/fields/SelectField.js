import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '#domain/foldText.js';
import { Chip } from '../controls/Chips';
import { Row } from '../layout/Stack';
import { formField } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerOpener } from './PickerBox';

const MOST_OPTIONS_WITHOUT_SEARCH = 12;

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

function matching(options, text) {
  if (typeof options === 'function') return options(text);
  return options.filter((option) => foldText(`${option.label} ${option.note ?? ''}`).includes(foldText(text.trim())));
}

/**
 * One choice, or `multiple`, made in a sheet. `options` is a list, which gets a search field when it is long, or a
 * function of the typed text. With `onSearch` the caller finds the options, as on the server.
 */
export const SelectField = formField(function SelectControl({
  value,
  onChange,
  options,
  multiple,
  labelOf,
  onSearch,
  source,
  searchHint,
  emptyMessage,
  ...opener
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [picked, setPicked] = useState([]);

  const isList = Array.isArray(options);
  const isSearchable = Boolean(onSearch) || !isList || options.length > MOST_OPTIONS_WITHOUT_SEARCH;
  const chosen = multiple ? (value ?? []) : [value ?? ''].filter((one) => one !== '');
  const known = isList ? [...options, ...picked] : picked;
  const nameOf = (one) => labelOf?.(one) ?? known.find((option) => option.value === one)?.label ?? '…';

  function type(next) {
    setText(next);
    onSearch?.(next);
  }

  function close() {
    setOpen(false);
    type('');
  }

  function pick(option) {
    if (option.disabledReason) return;
    setPicked([...picked, option]);
    onChange(multiple ? toggled(chosen, option.value) : option.value, option);
    if (!multiple) close();
  }

  function clear() {
    onChange(multiple ? [] : null);
    close();
  }

  const summary = chosen.length > 0 && (multiple ? t('field.chosen', { count: chosen.length }) : nameOf(value));
  return (
    <>
      <PickerOpener text={summary} onOpen={() => setOpen(true)} onClear={clear} {...opener}>
        {multiple && chosen.length > 0 && (
          <Row gap={0} wrap style={{ columnGap: 6 }}>
            {chosen.map((one) => (
              <Chip
                key={one}
                icon="close"
                label={nameOf(one)}
                aria-label={t('field.remove', { name: nameOf(one) })}
                onPress={() => onChange(toggled(chosen, one))}
              />
            ))}
          </Row>
        )}
      </PickerOpener>
      {isOpen && (
        <OptionSheet
          title={opener.label}
          options={onSearch ? options : matching(options, text)}
          search={isSearchable && { value: text, onChange: type, placeholder: searchHint }}
          {...{ chosen, multiple, source, emptyMessage }}
          onPick={pick}
          onClear={opener.chip && clear}
          onClose={close}
        />
      )}
    </>
  );
});
