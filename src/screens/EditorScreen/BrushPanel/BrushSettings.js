// A brush's settings, made from the settings table: the basic ones first, the rest under "More".
import { memo, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { settingsOfKind } from '../../../../rules/brush';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Icon } from '../../../components/Icon';
import { LabelledSlider } from '../../../components/LabelledSlider';
import { colours, sizes, spacing, text } from '../../../constants/theme';

const Setting = memo(function Setting({ setting, value, onAdjust }) {
  const { key, label, help, basic, choices, min, max, unit } = setting;
  const change = (next) => onAdjust({ [key]: next });
  if (basic) {
    return <LabelledSlider inline {...{ label, value, min, max, unit }} onChange={change} />;
  }
  if (!choices) {
    return <LabelledSlider {...{ label, value, min, max, unit, help }} onChange={change} />;
  }
  return (
    <View role="group" aria-label={label}>
      <Text style={text.label}>{label}</Text>
      <View style={styles.choices}>
        {choices.map((choice) => (
          <ChoiceChip
            key={choice.value}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => change(choice.value)}
          />
        ))}
      </View>
      <Text style={text.caption}>{help}</Text>
    </View>
  );
});

export function BrushSettings({ brush, onAdjust }) {
  const [showsMore, setShowsMore] = useState(false);
  const controls = (basic) =>
    settingsOfKind(brush.kind)
      .filter((setting) => setting.basic === basic)
      .map((setting) => (
        <Setting
          key={setting.key}
          setting={setting}
          value={brush[setting.key]}
          onAdjust={onAdjust}
        />
      ));
  return (
    <View>
      {controls(true)}
      <Pressable
        role="button"
        aria-label="More"
        aria-expanded={showsMore}
        onPress={() => setShowsMore(!showsMore)}
        style={({ pressed }) => [styles.more, pressed && styles.pressed]}
      >
        <Text style={text.label}>More</Text>
        <Icon name={showsMore ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />
      </Pressable>
      {showsMore && <View style={styles.rest}>{controls(false)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touch,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  pressed: { opacity: 0.5 },
  rest: { gap: spacing.lg, paddingTop: spacing.xs },
});
