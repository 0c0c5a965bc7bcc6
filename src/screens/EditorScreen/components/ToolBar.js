// The five tools, the colour button and the layers button, in a row or a column.
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { RoundButton } from '../../../components/RoundButton';
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';
import { PAINT_TOOLS } from '../constants';

const BUTTON_COUNT = PAINT_TOOLS.length + 4;

function ColourButton({ size, onPress }) {
  const colour = useSelector((state) => state.tools.colour);
  return (
    <RoundButton label="Colour" accessibilityHint={colour} size={size} onPress={onPress}>
      <View style={styles.swatchRing}>
        <View style={[styles.swatch, { backgroundColor: colour }]} />
      </View>
    </RoundButton>
  );
}

function LayersButton({ size, isOpen, onPress }) {
  const index = useSelector(({ editor }) =>
    editor.artwork?.layers.findIndex(({ id }) => id === editor.selectedLayerId),
  );
  return (
    <View>
      <RoundButton
        icon="layers-outline"
        label="Layers"
        active={isOpen}
        size={size}
        onPress={onPress}
      />
      {index >= 0 && (
        <Text aria-hidden allowFontScaling={false} style={styles.badge}>
          {index + 1}
        </Text>
      )}
    </View>
  );
}

export function ToolBar({ isUpright, activeTool, showsLayers, onTool, onColour, onLayers }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // On a small phone the buttons shrink, as far as a fingertip allows, before the bar scrolls.
  const room = isUpright ? height - top - bottom : width;
  const size = Math.min(sizes.roundButton, Math.floor(room / BUTTON_COUNT));
  const toolButton = ({ tool, label, icon }) => (
    <RoundButton
      key={tool}
      {...{ label, icon }}
      size={size}
      active={tool === activeTool}
      onPress={() => onTool(tool)}
    />
  );
  return (
    <ScrollView
      horizontal={!isUpright}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={[styles.tools, isUpright ? styles.column : styles.row]}
    >
      {PAINT_TOOLS.map(toolButton)}
      {toolButton({ tool: 'eyeDropper', label: 'Eye dropper', icon: 'eyedrop-outline' })}
      {toolButton({ tool: 'transform', label: 'Transform', icon: 'move-outline' })}
      <ColourButton size={size} onPress={onColour} />
      <LayersButton size={size} isOpen={showsLayers} onPress={onLayers} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  tools: { flexGrow: 1, justifyContent: 'space-evenly' },
  row: { paddingVertical: spacing.xs },
  column: { paddingHorizontal: spacing.xs },
  swatchRing: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.disabled,
  },
  swatch: { width: 28, height: 28, borderRadius: radii.pill },
  badge: {
    ...text.tab,
    position: 'absolute',
    right: 5,
    bottom: 6,
    minWidth: 14,
    paddingHorizontal: 3,
    overflow: 'hidden',
    borderRadius: 7,
    textAlign: 'center',
    pointerEvents: 'none',
    color: colours.white,
    backgroundColor: colours.ink,
  },
});
