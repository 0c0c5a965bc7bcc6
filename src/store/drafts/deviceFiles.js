// Drafts to and from the device: its share sheet or downloads, and its file picker.
import { pickFile } from '../../utils/pickFile';
import { safeFileName } from '../../utils/safeFileName';
import { shareFile } from '../../utils/shareFile';
import { exportPng } from '../editor';
import { showToast } from '../toast';
import { refreshDraft, selectDraftList } from './list';
import { exportOpenRaster, importOpenRaster } from './openRaster';

const FORMATS = {
  png: { render: exportPng, mimeType: 'image/png' },
  ora: { render: exportOpenRaster, mimeType: 'image/openraster' },
};

function openDraftTitle(state) {
  const { draftId, challenge } = state.editor;
  return selectDraftList(state).items.find(({ id }) => id === draftId)?.title ?? challenge?.title;
}

export const exportDraft =
  ({ format }) =>
  async (dispatch, getState) => {
    const { render, mimeType } = FORMATS[format];
    const name = safeFileName(openDraftTitle(getState()), format);
    try {
      return await shareFile({ name, mimeType, fill: (append) => dispatch(render(append)) });
    } catch (error) {
      const message = `The file could not be exported (${error.message})`;
      dispatch(showToast(message));
      return { refused: message };
    }
  };

// Resolves like importOpenRaster, or to `{ cancelled }`. `onProgress` starts once a file is chosen.
export const importPickedFile = (onProgress) => async (dispatch) => {
  const picked = await pickFile().catch(() => null);
  if (!picked) return { refused: 'That file could not be read' };
  if (picked.cancelled) return picked;
  onProgress(0);
  const title = picked.name.replace(/\.ora$/i, '').trim();
  const imported = await dispatch(importOpenRaster(picked, { title, onProgress }));
  picked.close();
  if (imported.draftId) await dispatch(refreshDraft(imported.draftId));
  return imported;
};
