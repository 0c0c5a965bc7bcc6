// Runs a replay script on the editor's store, and prints each step's result.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setRoot } from '../../../src/storage/files.node';
import { assembleStore } from '../../../src/store/assemble';
import { getEasel, openEditor, reducers, saveDraft } from '../../../src/store/editor';
import { mirror } from '../../../src/store/editor/mirror';
import tools from '../../../src/store/tools/slice';
import { newId } from '../../../src/utils/newId';
import { checkScript } from './checks';
import { STEPS } from './steps';

// Autosave goes by the strokes' own time here, so that it never falls inside a timed step.
const AUTOSAVE_MS = 30000;

const storedBytes = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .reduce((total, name) => total + fs.statSync(path.join(folder, name)).size, 0);

async function replay(scriptFile, folder) {
  const script = JSON.parse(new TextDecoder().decode(fs.readFileSync(scriptFile)));
  const locate = (file) => path.resolve(path.dirname(scriptFile), file);
  checkScript(script);
  globalThis.CanvasKit = await createRequire(scriptFile)(process.env.CANVASKIT)();

  const { dispatch, getState } = assembleStore([
    { reducers: { ...reducers, tools }, middleware: [mirror] },
  ]);
  const settle = () => dispatch(getEasel()).whenSettled();
  const { width, height, paper = '#ffffff', memoryBudgetMb } = script;
  const budgetBytes = memoryBudgetMb && memoryBudgetMb * 2 ** 20;
  const blank = { width, height, paper };
  const { refused } = await dispatch(openEditor({ draftId: newId(), blank, budgetBytes }));
  if (refused) throw new Error(refused);
  await settle();

  const context = { dispatch, getState, locate, editor: () => getState().editor };
  const steps = [];
  let unsavedMs = 0;
  let peakBytes = 0;
  for (const [index, step] of script.steps.entries()) {
    const startMs = performance.now();
    try {
      const result = await STEPS[step.do](step, context);
      await dispatch(getEasel()).whenCurrent();
      const shownMs = performance.now() - startMs;
      await settle();
      steps.push({ ...result, ms: performance.now() - startMs, shownMs });
      unsavedMs += (result?.frames?.length ?? 0) * 16;
    } catch (error) {
      throw new Error(`Step ${index} (${step.do}): ${error.message}`, { cause: error });
    }
    if (unsavedMs < AUTOSAVE_MS) continue;
    unsavedMs = 0;
    await dispatch(saveDraft());
    peakBytes = Math.max(peakBytes, storedBytes(folder));
  }
  return {
    steps,
    peakMemoryMb: Math.round(process.resourceUsage().maxRSS / 1024),
    peakStorageMb: Math.round(Math.max(peakBytes, storedBytes(folder)) / 2 ** 20),
  };
}

const [scriptFile, folder] = process.argv.slice(2);
setRoot(folder);
replay(scriptFile, folder).then(
  (report) => console.log(JSON.stringify(report)),
  (error) => {
    console.error(`${path.basename(scriptFile)}: ${error.message}`);
    process.exitCode = 1;
  },
);
