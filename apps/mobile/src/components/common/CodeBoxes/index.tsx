import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { CODE_DIGITS } from '@smart-gas-meter/domain/wire/account';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { corners, gaps, paletteStyles, sizes } from 'src/theme';
import Across from '../Across';
import Down from '../Down';
import FieldNote, { type FieldNoteProps } from '../EntryField/FieldNote';
import Label from '../Label';

const PLACES = Array.from({ length: CODE_DIGITS }, (_, place) => place);

interface CodeBoxesProps extends FieldNoteProps {
  label: string;
  value: string;
  /** Gets plain digits, at most a code's length, however they were typed or pasted. */
  onChange(code: string): void;
}

/** One invisible field over the boxes, so that paste and SMS autofill work. */
const CodeBoxes = ({
  label,
  value,
  onChange,
  problem,
  hint,
}: CodeBoxesProps) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const nextPlace = Math.min(value.length, CODE_DIGITS - 1);
  return (
    <Down gap={6}>
      <Label size="small" weight="medium" ink="soft" aria-hidden>
        {label}
      </Label>
      <View>
        <Across aria-hidden>
          {PLACES.map(place => (
            <View
              key={place}
              style={[
                styles.box,
                focused && place === nextPlace && styles.next,
                !!problem && styles.wrong,
              ]}>
              <Label size="heading">{value[place]}</Label>
            </View>
          ))}
        </Across>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={typed =>
            onChange(
              ungroupedDigits(typed).replace(/\D/g, '').slice(0, CODE_DIGITS),
            )
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      <FieldNote problem={problem} hint={hint} />
    </Down>
  );
};

const useStyles = paletteStyles(palette => ({
  box: {
    flex: 1,
    height: sizes.control + gaps.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.banner,
    borderWidth: 1,
    borderColor: palette.fieldStroke,
    backgroundColor: palette.panel,
  },
  wrong: { borderColor: palette.tones.problem.ink },
  next: { borderWidth: 2, borderColor: palette.accentInk },
  // Android takes 'transparent' for no colour given, and draws the text in black.
  input: { position: 'absolute', inset: 0, color: '#FFFFFF00' },
}));

export default CodeBoxes;
