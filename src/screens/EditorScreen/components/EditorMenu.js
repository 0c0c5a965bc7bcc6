// Publishing, exporting, importing, and whether a finger draws.
import { Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../../components/Sheet';
import { text } from '../../../constants/theme';
import { exportDraft } from '../../../store/drafts';
import { fingerPaintingToggled } from '../../../store/tools/slice';
import { ActionRow } from './ActionRow';

export function EditorMenu({ onPublish, onImport, onClose }) {
  const dispatch = useDispatch();
  const fingerPaints = useSelector((state) => state.tools.fingerPaints);
  const { width, height } = useSelector((state) => state.editor.artwork);
  const closing = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet visible title="Drawing" onClose={onClose}>
      <View>
        <ActionRow
          icon="cloud-upload-outline"
          label="Publish"
          hint="Show it to friends or to everyone"
          onPress={closing(onPublish)}
        />
        <ActionRow
          icon="share-outline"
          label="Export PNG"
          hint={`One flat picture, ${width} × ${height} px`}
          onPress={closing(() => dispatch(exportDraft({ format: 'png' })))}
        />
        <ActionRow
          icon="layers-outline"
          label="Export OpenRaster"
          hint="With its layers, for Krita, MyPaint and GIMP"
          onPress={closing(() => dispatch(exportDraft({ format: 'ora' })))}
        />
        <ActionRow
          icon="image-outline"
          label="Import photo"
          hint="As a layer, or as a reference to trace"
          onPress={onImport}
        />
        <ActionRow
          icon="hand-left-outline"
          label="Draw with a finger"
          hint="When off, one finger pans"
          checked={fingerPaints}
          onPress={() => dispatch(fingerPaintingToggled())}
        />
      </View>
      <Text style={text.hint}>
        Pinch to zoom and pan. Tap with two fingers to undo, and with three to redo.
      </Text>
    </Sheet>
  );
}
