// Asks for the size and paper of a blank drawing. It remembers the last answer.
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MAX_CANVAS_SIDE, MIN_CANVAS_SIDE } from '../../../../rules/canvas';
import { readHex } from '../../../../rules/colour';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Field } from '../../../components/Field';
import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { Sheet } from '../../../components/Sheet';
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';
import { checkBlank } from '../blankForm';
import { DEFAULT_BLANK, PAPER_CHOICES, SIZE_CHOICES } from '../constants';

const typedSize = ({ width, height }) => ({ width: String(width), height: String(height) });

function PaperSwatch({ label, hex, selected, onPress }) {
  return (
    <RoundButton
      label={`${label} paper`}
      active={selected}
      onPress={onPress}
      style={selected && styles.chosenSwatch}
    >
      <View style={[styles.swatch, { backgroundColor: hex }]} />
    </RoundButton>
  );
}

export function BlankSheet({ visible, onStart, onClose }) {
  const [form, setForm] = useState({ ...DEFAULT_BLANK, ...typedSize(DEFAULT_BLANK) });
  const [hasTried, setHasTried] = useState(false);
  const { values, errors } = checkBlank(form);
  const change = (fields) => setForm({ ...form, ...fields });

  function start() {
    setHasTried(!values);
    if (values) onStart(values);
  }

  const fieldProps = (name) => ({
    value: form[name] ?? '',
    error: hasTried ? errors?.[name] : undefined,
    autoCorrect: false,
    autoCapitalize: 'none',
    selectTextOnFocus: true,
    onChangeText: (typed) => change({ [name]: typed }),
    onSubmitEditing: start,
  });
  const sideProps = {
    inputMode: 'numeric',
    hint: `${MIN_CANVAS_SIDE} to ${MAX_CANVAS_SIDE} pixels`,
    style: styles.side,
  };

  return (
    <Sheet
      visible={visible}
      title="Size and paper"
      onClose={onClose}
      footer={<PillButton label="Start drawing" onPress={start} />}
    >
      <View style={styles.choices}>
        {SIZE_CHOICES.map((size) => (
          <ChoiceChip
            key={size.label}
            label={size.label}
            selected={form.width === String(size.width) && form.height === String(size.height)}
            onPress={() => change(typedSize(size))}
          />
        ))}
      </View>
      <View style={styles.sides}>
        <Field label="Width" {...sideProps} {...fieldProps('width')} />
        <Field label="Height" {...sideProps} {...fieldProps('height')} />
      </View>

      <View>
        <Text style={text.label}>Paper</Text>
        <View style={[styles.choices, styles.papers]}>
          {PAPER_CHOICES.map((paper) => (
            <PaperSwatch
              key={paper.hex}
              {...paper}
              selected={readHex(form.paper) === paper.hex}
              onPress={() => change({ paper: paper.hex })}
            />
          ))}
          <ChoiceChip
            label="None"
            aria-label="No paper"
            selected={form.paper === null}
            onPress={() => change({ paper: null })}
          />
        </View>
      </View>
      <Field
        label="Paper colour"
        placeholder={form.paper === null ? 'Transparent' : undefined}
        {...fieldProps('paper')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  papers: { columnGap: 0, justifyContent: 'space-between', maxWidth: 320, marginTop: spacing.xs },
  sides: { flexDirection: 'row', gap: spacing.md },
  side: { flex: 1 },
  swatch: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
  chosenSwatch: { borderWidth: 2, borderColor: colours.accent },
});
