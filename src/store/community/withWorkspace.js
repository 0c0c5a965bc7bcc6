// Opens a draft with an engine for one piece of work, beside whatever the Editor has open.
import { openWorkspace } from '../../storage/workspace';

export async function withWorkspace(scope, draftId, work) {
  const workspace = await openWorkspace(scope, draftId);
  try {
    return await work(workspace);
  } finally {
    await workspace.close();
  }
}
