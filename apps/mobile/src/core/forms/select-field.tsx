import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import {
  AppDialog,
  AppText,
  Column,
  IconBadge,
  type Option,
  Row,
  SearchField,
} from '../components';
import { formatMessage } from '../i18n/format-message';
import { iconSizes, sizes } from '../theme/theme';
import type { BoundFieldProps, FieldTexts } from './field-frame';
import { PickerButton } from './picker-button';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface SelectInputProps<Value> extends FieldTexts {
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: SelectInputProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) =>
    option.label.toLowerCase().includes(searchText.trim().toLowerCase())
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          placeholder={formatMessage('common.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {matches.length === 0 && (
        <AppText tone="neutral">{formatMessage('common.noOptions')}</AppText>
      )}
      <Column role="radiogroup" aria-label={label}>
        {matches.map((option) => (
          <TouchableRipple
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <Row style={styles.option}>
              <AppText>{option.label}</AppText>
              {option.value === value && (
                <IconBadge
                  isSolid
                  icon={Check}
                  tone="primary"
                  size={iconSizes.lg}
                />
              )}
            </Row>
          </TouchableRipple>
        ))}
      </Column>
    </>
  );
}

export function SelectInput<Value>({
  options,
  value,
  onChange,
  ...texts
}: SelectInputProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  const handleChange = (newValue: Value): void => {
    setIsOpen(false);
    onChange(newValue);
  };

  return (
    <>
      <PickerButton
        {...texts}
        icon={ChevronDown}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog title={texts.label} onDismiss={() => setIsOpen(false)}>
          <OptionList
            label={texts.label}
            options={options}
            value={value}
            onChange={handleChange}
          />
        </AppDialog>
      )}
    </>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & {
  readonly options: readonly Option<string | null>[];
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput<string | null>
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control, justifyContent: 'space-between' },
});
