// The grey room that holds the canvas, and all that floats on it.
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChallengePanel } from '../../../components/ChallengePanel';
import { colours, spacing } from '../../../constants/theme';
import { CanvasView } from '../canvas/CanvasView';
import { styles as shared } from '../styles';
import { TransformReadout } from '../transform/TransformBar';
import { Banners, BusyProgress, Progress } from './Notices';

export function Stage({ isOpen, activeTool, children, ...canvasProps }) {
  const challenge = useSelector((state) => state.editor.challenge);
  const isPicking = activeTool === 'eyeDropper';
  return (
    <View style={styles.frame}>
      <Banners />
      <View style={styles.room}>
        {isOpen ? (
          <CanvasView isPicking={isPicking} {...canvasProps} />
        ) : (
          <Progress label="Opening…" />
        )}
        <View style={[styles.edge, styles.top]}>
          {isOpen && challenge ? <ChallengePanel challenge={challenge} /> : null}
        </View>
        <View style={[styles.edge, styles.bottom]}>
          {activeTool === 'transform' && <TransformReadout />}
          {isPicking && <Text style={shared.tip}>Touch a colour to pick it</Text>}
          {children}
        </View>
        <BusyProgress />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  room: { flex: 1, overflow: 'hidden', backgroundColor: colours.surround },
  edge: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
