import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import { cssInterop } from 'nativewind';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { FormField, type FormFieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

// BottomSheetTextInput wraps TextInput and forwards its ref, but is typed for gesture-handler's wrapper.
const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as unknown as typeof TextInput;

export interface TextFieldProps
  extends FormFieldProps, Omit<TextInputProps, 'className' | 'secureTextEntry'> {
  icon?: IconName;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  const idleBorderClass = error ? 'border-danger' : 'border-border';

  return (
    <FormField label={label} hint={hint} error={error}>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-control border-2 bg-surface pl-3.5 pr-1',
          isFocused ? 'border-text' : idleBorderClass,
        )}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Input
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primaryBorder}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 py-3 pr-2.5 font-regular text-[1.0625rem] text-text',
            inputProps.multiline ? 'min-h-24' : 'min-h-12',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off' : 'eye'}
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FormField>
  );
}
