// The colour in numbers: three boxes for hue, saturation and value, and one for hex.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readHex } from '../../../../rules/colour';
import { Field } from '../../../components/Field';
import { FieldNote } from '../../../components/FieldNote';
import { spacing } from '../../../constants/theme';

const PARTS = [
  { key: 'h', label: 'H', name: 'Hue', max: 360 },
  { key: 's', label: 'S', name: 'Saturation', max: 100 },
  { key: 'v', label: 'V', name: 'Value', max: 100 },
];

function readNumber(typed, max) {
  const digits = typed
    .normalize('NFKC')
    .replace(',', '.')
    .replace(/[\s%°]/g, '');
  return /^\d+(\.\d*)?$/.test(digits) && Number(digits) <= max ? Number(digits) : null;
}

/** Applies what is typed as soon as it can be read. Anything else leaves the value it began with. */
function LiveField({ value, shown, read, onChange, onLeave, ...fieldProps }) {
  const [entry, setEntry] = useState(null);
  // A change from elsewhere, such as the wheel, outdates the typed text.
  const typed = entry?.applied === value ? entry : null;

  const type = (typedText) => {
    const before = typed?.before ?? value;
    const applied = read(typedText) ?? before;
    setEntry({ text: typedText, before, applied });
    onChange(applied);
  };
  const leave = () => {
    onLeave(!typed || read(typed.text) !== null);
    setEntry(null);
  };
  return (
    <Field
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      returnKeyType="done"
      value={typed?.text ?? shown}
      onChangeText={type}
      onBlur={leave}
      contentStyle={styles.input}
      {...fieldProps}
    />
  );
}

export function ColourFields({ colour, hsv, onHsv, onHex }) {
  const [problem, setProblem] = useState(null);
  const report = (message) => (wasRead) => setProblem(wasRead ? null : { message, colour });
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        {PARTS.map(({ key, label, name, max }) => (
          <LiveField
            key={key}
            label={label}
            aria-label={`${name} (0 to ${max})`}
            inputMode="numeric"
            style={styles.number}
            value={hsv[key]}
            shown={String(Math.round(hsv[key]))}
            read={(typed) => readNumber(typed, max)}
            onChange={(number) => onHsv({ [key]: number })}
            onLeave={report(`${name} is a number from 0 to ${max}`)}
          />
        ))}
        <LiveField
          label="Hex"
          autoCapitalize="characters"
          style={styles.hex}
          value={colour}
          shown={colour.toUpperCase()}
          read={readHex}
          onChange={onHex}
          onLeave={report('A hex colour has 3 or 6 digits, such as F00 or #FF0000')}
        />
      </View>
      {problem?.colour === colour && <FieldNote error={problem.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  number: { flex: 1 },
  hex: { flex: 2 },
  input: { minWidth: 0, paddingLeft: spacing.xs, paddingRight: spacing.xs, textAlign: 'center' },
});
