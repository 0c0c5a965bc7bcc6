// Both pictures of a draft in conflict, each above the button that chooses it.
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { OnlineOnly } from '../../../components/OnlineOnly';
import { Picture } from '../../../components/Picture';
import { PillButton } from '../../../components/PillButton';
import { colours, sizes, spacing, text } from '../../../constants/theme';
import { changedWhen } from '../draftTexts';
import { useDraftThumbnail } from '../useDraftThumbnail';

function Version({ name, updatedAt, picture, ...buttonProps }) {
  return (
    <View style={styles.version}>
      <Picture label={name} style={styles.picture} {...picture} />
      <Text style={text.label}>{name}</Text>
      <Text style={text.caption}>{changedWhen(updatedAt)}</Text>
      <OnlineOnly style={styles.button}>
        <PillButton compact {...buttonProps} />
      </OnlineOnly>
    </View>
  );
}

export function TwoVersions({ draft, conflict, isBusy, settle }) {
  const uri = useDraftThumbnail(draft);
  const [keepsBoth, setKeepsBoth] = useState(true);
  const [chosen, setChosen] = useState(null);

  const choiceProps = (choice) => ({
    disabled: isBusy,
    loading: isBusy && chosen === choice,
    onPress() {
      setChosen(choice);
      settle(choice, keepsBoth);
    },
  });

  return (
    <>
      <View style={styles.pair}>
        <Version
          name="This device"
          updatedAt={draft.updatedAt}
          picture={{ uri }}
          label="Keep mine"
          {...choiceProps('mine')}
        />
        <Version
          name="Other version"
          updatedAt={conflict.updatedAt}
          picture={{ thumbKey: conflict.thumbKey }}
          label="Use other"
          {...choiceProps('other')}
        />
      </View>
      <Pressable
        role="checkbox"
        aria-checked={keepsBoth}
        disabled={isBusy}
        onPress={() => setKeepsBoth(!keepsBoth)}
        style={({ pressed }) => [styles.tick, pressed && styles.pressed]}
      >
        <Icon name={keepsBoth ? 'checkbox' : 'square-outline'} colour={colours.accentText} />
        <Text style={styles.tickLabel}>Save the one I don’t choose as a separate draft</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  version: { flex: 1 },
  picture: { aspectRatio: 1, marginBottom: spacing.xs },
  button: { marginTop: spacing.sm },
  tick: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touch },
  tickLabel: { ...text.small, flex: 1 },
  pressed: { backgroundColor: colours.pressed },
});
