// Which tool is in hand and which panel is open, and the commands that change them.
import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import {
  beginTransform,
  cancelTransform,
  confirmTransform,
  redo,
  saveDraft,
  undo,
} from '../../store/editor';
import { brushAdjusted, selectBrush, toolChosen } from '../../store/tools/slice';
import { largerSize, smallerSize } from './sizeStops';

const ZOOM_STEP = Math.SQRT2;

export function useEditorTools(cameraRef) {
  const { dispatch, getState } = useStore();
  const paintTool = useSelector((state) => state.tools.tool);
  const isTransforming = useSelector((state) => state.editor.transform !== null);
  const [isPicking, setIsPicking] = useState(false);
  const [showsLayers, setShowsLayers] = useState(false);
  // One of 'brushes', 'colour', 'menu' and 'photo', or null.
  const [sheet, setSheet] = useState(null);
  const activeTool = (isTransforming && 'transform') || (isPicking && 'eyeDropper') || paintTool;

  // Moving on keeps a transform. If it is refused, the box stays up to be put right.
  const afterTransform =
    (next) =>
    async (...args) => {
      if (isTransforming) await dispatch(confirmTransform());
      if (!getState().editor.transform) next(...args);
    };

  const takeTool = afterTransform((tool) => {
    setIsPicking(tool === 'eyeDropper' && !isPicking);
    if (tool === 'eyeDropper') return;
    if (tool !== 'transform') dispatch(toolChosen(tool));
    else if (!isTransforming) {
      setShowsLayers(false);
      dispatch(beginTransform());
    }
  });

  // A new colour is for painting, so it puts down the eraser and the smudge.
  const paintWithColour = useCallback(() => {
    setIsPicking(false);
    dispatch(toolChosen('brush'));
  }, [dispatch]);

  function cancel() {
    if (isTransforming) dispatch(cancelTransform());
    else if (isPicking) setIsPicking(false);
    else setShowsLayers(false);
  }

  const resize = (nextOf) => () =>
    dispatch(brushAdjusted({ size: nextOf(selectBrush(getState()).size) }));
  const toolCommands = ['brush', 'eraser', 'smudge', 'eyeDropper', 'transform'].map((tool) => [
    tool,
    () => takeTool(tool),
  ]);

  return {
    activeTool,
    showsLayers,
    sheet,
    paintWithColour,
    openSheet: afterTransform(setSheet),
    closeSheet: () => setSheet(null),
    pressTool: (tool) =>
      tool === activeTool && tool === paintTool ? setSheet('brushes') : takeTool(tool),
    commands: {
      ...Object.fromEntries(toolCommands),
      undo: () => dispatch(undo()),
      redo: () => dispatch(redo()),
      save: () => dispatch(saveDraft()),
      fit: () => cameraRef.current?.fit(),
      zoomIn: () => cameraRef.current?.zoomBy(ZOOM_STEP),
      zoomOut: () => cameraRef.current?.zoomBy(1 / ZOOM_STEP),
      smaller: resize(smallerSize),
      larger: resize(largerSize),
      layers: afterTransform(() => setShowsLayers(!showsLayers)),
      confirm: isTransforming ? () => dispatch(confirmTransform()) : null,
      cancel: isTransforming || isPicking || showsLayers ? cancel : null,
    },
  };
}
