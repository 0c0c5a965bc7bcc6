// Whichever sheet is open over the Editor.
import { BrushPanel } from '../BrushPanel';
import { ColourPicker } from '../ColourPicker';
import { EditorMenu } from './EditorMenu';
import { PhotoImport } from './PhotoImport';

export function EditorSheets({
  tools: { sheet, openSheet, closeSheet, paintWithColour },
  onPublish,
}) {
  if (sheet === 'brushes') return <BrushPanel onClose={closeSheet} />;
  if (sheet === 'colour') return <ColourPicker onChanged={paintWithColour} onClose={closeSheet} />;
  if (sheet === 'photo') return <PhotoImport onClose={closeSheet} />;
  if (sheet !== 'menu') return null;
  return (
    <EditorMenu onPublish={onPublish} onImport={() => openSheet('photo')} onClose={closeSheet} />
  );
}
