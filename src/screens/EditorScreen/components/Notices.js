// What the artist must know while drawing: a failed save, a read-only draft, and long work.
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { colours, motion, radii, shadows, sizes, spacing, text } from '../../../constants/theme';
import { useDelayed } from '../useDelayed';
import { saveDraft } from '../../../store/editor';

function Banner({ icon, message, children }) {
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={sizes.smallIcon} colour={colours.warning} />
      <Text role="alert" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function Banners() {
  const dispatch = useDispatch();
  const readOnlyReason = useSelector((state) => state.editor.readOnlyReason);
  const saveError = useSelector((state) => state.editor.saveError);
  return (
    <>
      {readOnlyReason ? <Banner icon="lock-closed" message={readOnlyReason} /> : null}
      {saveError ? (
        <Banner icon="warning" message={saveError}>
          <PillButton compact variant="text" label="Retry" onPress={() => dispatch(saveDraft())} />
        </Banner>
      ) : null}
    </>
  );
}

export function Progress({ label, progress }) {
  // Quick work finishes unseen, without a flash.
  if (!useDelayed(motion.normal)) return null;
  const percent = progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <View style={styles.progressFrame}>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.card}>
        <Text style={text.label}>{label}</Text>
        {percent !== undefined && (
          <View style={styles.track}>
            <View style={[styles.filled, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </View>
  );
}

export function BusyProgress() {
  const busy = useSelector((state) => state.editor.busy);
  return busy && <Progress {...busy} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colours.warningTint,
  },
  message: { ...text.small, flex: 1, paddingVertical: spacing.sm, color: colours.warning },
  progressFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    ...shadows.floating,
    gap: spacing.sm,
    width: 220,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colours.card,
  },
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colours.rule },
  filled: { height: '100%', backgroundColor: colours.accent },
});
