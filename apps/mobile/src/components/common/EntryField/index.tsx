import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import {
  corners,
  fontFamilies,
  gaps,
  paletteStyles,
  sizes,
  useCramped,
  usePalette,
  useTextScale,
} from 'src/theme';
import Across from '../Across';
import Down from '../Down';
import Icon from '../Icon';
import Label from '../Label';
import { InsideSheet } from '../Sheet/sheetState';
import FieldNote, { type FieldNoteProps } from './FieldNote';

interface EntryFieldProps
  extends Omit<TextInputProps, 'style'>, FieldNoteProps {
  label: string;
  icon?: IconName;
  /** Stands before what is typed, such as a currency sign. */
  prefix?: string;
  /** Stands opposite the label, such as "120 / 1000". */
  counter?: string;
  /** For the one figure that a screen is about. */
  prominent?: boolean;
  trailing?: ReactNode;
}

const EntryField = ({
  label,
  problem,
  hint,
  icon,
  prefix,
  counter,
  prominent,
  trailing,
  ...input
}: EntryFieldProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const cramped = useCramped();
  const fontSize = (prominent ? 24 : 16) * useTextScale();
  const [focused, setFocused] = useState(false);
  const Input = useContext(InsideSheet) ? BottomSheetTextInput : TextInput;
  return (
    <Down gap={6}>
      <Across spread wrap style={styles.naming}>
        <Label size="small" weight="medium" ink="soft" aria-hidden>
          {label}
        </Label>
        {counter !== undefined && (
          <Label size="note" ink="faint">
            {counter}
          </Label>
        )}
      </Across>
      <View
        style={[
          styles.box,
          input.multiline && styles.tallBox,
          focused && styles.focused,
          !!problem && styles.wrong,
        ]}>
        {icon && !cramped && <Icon name={icon} ink="soft" />}
        {prefix !== undefined && (
          <Label size={prominent ? 'heading' : 'large'} ink="soft" aria-hidden>
            {prefix}
          </Label>
        )}
        <Input
          aria-label={label}
          accessibilityHint={problem ?? hint}
          placeholderTextColor={palette.inkFaint}
          cursorColor={palette.accentInk}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          allowFontScaling={false}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontSize },
            prominent && styles.prominent,
            input.multiline && styles.lines,
          ]}
        />
        {trailing}
      </View>
      <FieldNote problem={problem} hint={hint} />
    </Down>
  );
};

const useStyles = paletteStyles(palette => ({
  naming: { rowGap: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    paddingLeft: gaps.gutter,
    paddingRight: gaps.small,
    borderRadius: corners.capsule,
    borderWidth: 1,
    borderColor: palette.fieldStroke,
    backgroundColor: palette.panel,
  },
  tallBox: { borderRadius: corners.panel },
  // An inner shadow thickens the stroke without moving the text.
  focused: {
    borderColor: palette.accentInk,
    boxShadow: `inset 0 0 0 1px ${palette.accentInk}`,
  },
  wrong: {
    borderColor: palette.tones.problem.ink,
    boxShadow: `inset 0 0 0 1px ${palette.tones.problem.ink}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: fontFamilies.regular,
    color: palette.ink,
    includeFontPadding: false,
  },
  prominent: { minHeight: 58, fontFamily: fontFamilies.semibold },
  lines: {
    minHeight: 132,
    paddingVertical: gaps.medium,
    textAlignVertical: 'top',
  },
}));

export default EntryField;
