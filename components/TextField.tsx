import { StyleService, useStyleSheet } from '@ui-kitten/components';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import ErrorMessage from 'components/ErrorMessage';
import { FocusedFieldContext } from 'components/FormScrollView';
import IconButton from 'components/IconButton';
import { MIN_TOUCH_SIZE, RADIUS, SHEET_TRANSITION_MS } from 'constants/layout';
import { FONT_FAMILY } from 'constants/theme/themes';
import useAppTheme from 'hooks/useAppTheme';

// There is no `maxLength`: it cuts pasted text and interrupts Japanese input composition.
export type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  error?: string;
  variant?: 'form' | 'search';
  isClearable?: boolean;
  accessory?: ReactNode;
  ref?: Ref<{ focus: () => void }>;
  onChangeText: (text: string) => void;
};

export default function TextField({
  label,
  error,
  variant = 'form',
  isClearable = variant === 'search',
  accessory,
  autoFocus,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const styles = useStyleSheet(styleSheet);
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isSearch = variant === 'search';
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  // Android shows no keyboard for the native `autoFocus` in a sheet that is still opening, and iOS
  // repeats it whenever the field is displayed again.
  useEffect(() => {
    if (autoFocus) {
      const timeout = setTimeout(() => inputRef.current?.focus(), SHEET_TRANSITION_MS);
      return () => clearTimeout(timeout);
    }
  }, [autoFocus]);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedField?.(hasFocus ? fieldRef.current : null);
  }

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      ref={fieldRef}
      style={[styles.field, isSearch && styles.searchField]}
      onLayout={() => isFocused && setFocusedField?.(fieldRef.current)}
    >
      <View
        style={[
          styles.frame,
          isSearch && styles.searchFrame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {isSearch && <AppIcon icon={Search} tone="hint" size={18} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={theme['text-hint-color']}
          enterKeyHint={isSearch ? 'search' : undefined}
          style={[
            styles.input,
            isSearch && styles.searchInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          {...inputProps}
        />
        {isClearable && inputProps.value !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clearText')}
            variant="plain"
            tone="hint"
            onPress={clearText}
          />
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error && <ErrorMessage text={error} />}
    </View>
  );
}

const styleSheet = StyleService.create({
  field: { gap: 7 },
  searchField: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'border-control-color',
    backgroundColor: 'background-basic-color-2',
  },
  searchFrame: { borderRadius: RADIUS.pill, paddingLeft: 14 },
  focused: {
    borderColor: 'color-primary-default',
    outlineColor: 'color-primary-default',
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: 'text-danger-color', outlineColor: 'text-danger-color' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    color: 'text-basic-color',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  searchInput: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  multilineInput: { maxHeight: 160, paddingTop: 13, paddingBottom: 13, textAlignVertical: 'top' },
  accessory: { paddingRight: 14 },
});
