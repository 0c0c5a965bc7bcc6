// Lays the canvas and its controls out: a dock under the thumb, or side columns on a sideways phone.
import { useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsSideways } from '../../../hooks/useIsSideways';
import { useIsWide } from '../../../hooks/useIsWide';
import { PAINT_TOOLS } from '../constants';
import { LayersPanel } from '../LayersPanel';
import { styles } from '../styles';
import { TransformBar } from '../transform/TransformBar';
import { BrushButton, HistoryButtons } from './CanvasButtons';
import { QuickSliders } from './QuickSliders';
import { Stage } from './Stage';
import { ToolBar } from './ToolBar';
import { TopBar } from './TopBar';

// The room round the fitted paper: a sliver, or enough for the floating buttons, or for handles.
const MARGINS = {
  tight: { x: 8, y: 8 },
  clearOfButtons: { x: 8, y: 60 },
  clearOfHandles: { x: 24, y: 60 },
};

export function Workspace({ isOpen, tools, cameraRef, onBack }) {
  const { activeTool, showsLayers, commands, openSheet } = tools;
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const isSideways = useIsSideways();
  const isTransforming = activeTool === 'transform';
  const isPainting = PAINT_TOOLS.some(({ tool }) => tool === activeTool);
  const layersTakeRoom = showsLayers && (isSideways || !isWide);
  // In a wide window the buttons float beside the paper, not below it.
  const isRoomBeside = width > height && !showsLayers;
  const restingMargin = isRoomBeside || layersTakeRoom ? MARGINS.tight : MARGINS.clearOfButtons;

  const zoomRef = useRef(null);
  const showZoom = useCallback((zoom) => zoomRef.current.show(`${Math.round(zoom * 100)}%`), []);

  const topBar = (
    <TopBar
      zoomRef={zoomRef}
      onBack={onBack}
      onFit={commands.fit}
      onMenu={() => openSheet('menu')}
    />
  );
  const settings = isTransforming ? <TransformBar /> : <QuickSliders isStacked={isSideways} />;
  const buttons = (
    <>
      {isPainting && !layersTakeRoom && <BrushButton onPress={() => openSheet('brushes')} />}
      <HistoryButtons />
    </>
  );
  const layers = showsLayers && (
    <LayersPanel
      style={isWide ? styles.layersBeside : styles.layersBelow}
      onImport={() => openSheet('photo')}
      onClose={commands.layers}
    />
  );
  const toolBar = (
    <ToolBar
      isUpright={isSideways}
      activeTool={activeTool}
      showsLayers={showsLayers}
      onTool={tools.pressTool}
      onColour={() => openSheet('colour')}
      onLayers={commands.layers}
    />
  );

  return (
    <>
      {!isSideways && topBar}
      <View style={styles.middle}>
        {isSideways && (
          <View style={[styles.sideColumn, showsLayers && styles.hidden]}>
            {topBar}
            <ScrollView bounces={false} contentContainerStyle={styles.sideControls}>
              {settings}
              {!showsLayers && <View style={styles.sideButtons}>{buttons}</View>}
            </ScrollView>
          </View>
        )}
        <Stage
          ref={cameraRef}
          isOpen={isOpen}
          activeTool={activeTool}
          margin={isTransforming ? MARGINS.clearOfHandles : restingMargin}
          onPicked={tools.paintWithColour}
          onZoom={showZoom}
        >
          {(!isSideways || showsLayers) && buttons}
        </Stage>
        {isWide && layers}
        {isSideways && toolBar}
      </View>
      {!isWide && layers}
      {!isSideways && (
        <View style={[styles.dock, isWide && styles.wideDock]}>
          {!layersTakeRoom && <View style={isWide && styles.wideSettings}>{settings}</View>}
          <View style={isWide && styles.wideTools}>{toolBar}</View>
        </View>
      )}
    </>
  );
}
