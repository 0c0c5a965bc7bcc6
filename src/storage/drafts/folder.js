// One draft's folder: the names of its files, and reading its saves and leases.
import { listFiles, readTextFile, removeFiles, removeFolder } from '../files';
import { parseJson } from '../parseJson';
import { FORMAT, isContents, isId, isManifest, tileIdsOf } from './format';
import { isRunAlive } from './runs';

// A part is an immutable file with an id. Each kind has its own subfolder; tiles are raw or png.
export const PART_KINDS = ['raw', 'png', 'contents', 'thumbnail'];

export const scopeFolder = (scope) => `drafts/${scope}`;

export function draftFolder(scope, id) {
  if (!isId(id)) throw new Error('That is not the id of a draft.');
  return `${scopeFolder(scope)}/${id}`;
}

export const manifestPath = (folder, version) => `${folder}/manifest.${version}`;
export const partPath = (folder, kind, id) => `${folder}/${kind}/${id}.${kind}`;

export const listParts = async (folder, kind) =>
  (await listFiles(`${folder}/${kind}`))
    .filter((name) => name.endsWith(`.${kind}`))
    .map((name) => name.slice(0, -kind.length - 1));

// A lease is an empty file. Its name holds on to every part that its session makes, and to the
// contents that the session opened, with their tiles.
export const leasePath = (folder, { run, sessionId, contentsId }) =>
  `${folder}/lease.${run}.${sessionId}.${contentsId ?? 'none'}`;

function readNames(folder, names) {
  const versions = [];
  const liveLeases = [];
  const deadLeases = [];
  for (const name of names) {
    const [kind, run, sessionId, contentsId] = name.split('.');
    if (/^manifest\.[1-9]\d{0,14}$/.test(name)) versions.push(Number(run));
    if (kind !== 'lease') continue;
    (isRunAlive(run) ? liveLeases : deadLeases).push({
      path: `${folder}/${name}`,
      sessionId,
      contentsId: contentsId === 'none' ? null : contentsId,
    });
  }
  return { versions: versions.sort((a, b) => b - a), liveLeases, deadLeases };
}

// One listing shows manifests and leases as they were at one moment.
export const survey = async (folder) => readNames(folder, await listFiles(folder));

export const isInUse = ({ versions, liveLeases }) => versions.length > 0 || liveLeases.length > 0;

// A session that stores the same id again at this very moment keeps the folder.
export const removeUnusedFolder = (folder) =>
  removeFolder(folder, { unless: (names) => isInUse(readNames(folder, names)) });

// The oldest go first, so that a kill never brings an earlier save back.
export const removeManifests = (folder, newestFirst) =>
  removeFiles(newestFirst.map((version) => manifestPath(folder, version)).reverse());

// The newest always stays: the draft may have been deleted and stored again, numbered from 1.
export async function removeManifestsBelow(folder, kept) {
  const [, ...older] = (await survey(folder)).versions;
  const superseded = older.filter((version) => version < kept);
  await removeManifests(folder, superseded);
}

// A survey with the whole manifests, newest first. `stamp` changes with any commit or deletion.
export async function readFolder(folder) {
  const found = await survey(folder);
  const texts = await Promise.all(
    found.versions.map((version) => readTextFile(manifestPath(folder, version))),
  );
  if (texts.includes(null) && String((await survey(folder)).versions) !== String(found.versions)) {
    return readFolder(folder);
  }
  const parsed = texts.map(parseJson);
  return {
    ...found,
    manifests: parsed
      .map((manifest, index) => ({ ...manifest, version: found.versions[index] }))
      .filter(isManifest),
    isNewer: parsed.some((manifest) => manifest?.format > FORMAT),
    stamp: texts.length ? stampOf(found.versions[0], texts[0]) : null,
  };
}

export const stampOf = (version, manifestText) => `${version} ${manifestText}`;

// Null when missing or damaged.
export async function readContents(folder, contentsId) {
  const contents = parseJson(await readTextFile(partPath(folder, 'contents', contentsId)));
  return isContents(contents) ? contents : null;
}

// The newest save whose contents are whole as well as its manifest, or null.
export async function readWholeSave(folder, manifests) {
  for (const manifest of manifests) {
    const contents = await readContents(folder, manifest.contentsId);
    if (contents) return { manifest, contents, tileIds: tileIdsOf(contents) };
  }
  return null;
}
