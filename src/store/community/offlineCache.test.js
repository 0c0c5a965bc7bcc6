// What each account keeps of the server's answers.
import { newArtist } from '../../../tests/support/community';
import { eventually } from '../../../tests/support/eventually';
import { readResponses } from '../../storage/responses';
import { deleteAccount } from '../account/session';
import { communityApi } from './api';
import { selectCopy } from './copies';
import { setUpCommunity } from './testing/community';

const community = setUpCommunity();

const load = (store, endpoint, arg) =>
  store
    .dispatch(
      communityApi.endpoints[endpoint].initiate(arg, { subscribe: false, forceRefetch: true }),
    )
    .unwrap();
const copyIn = (store, { id }) => selectCopy(store.getState(), 'drawing', id);
const storedText = async ({ id }) => JSON.stringify(await readResponses(id));

async function seePrivateDrawing() {
  const owner = await newArtist(community.server);
  const drawing = await owner.publish({ title: 'Diary', visibility: 'private' });
  const store = await community.signInAs(owner);
  await load(store, 'drawing', drawing.id);
  await eventually(async () => expect(await storedText(owner)).toContain('Diary'));
  return { owner, drawing, store };
}

test('answers come back after a restart, for their own account only', async () => {
  const { owner, drawing } = await seePrivateDrawing();
  const store = await community.restart();
  await eventually(() => expect(copyIn(store, drawing)).toEqual(drawing));

  const other = await newArtist(community.server);
  await community.signInAs(other);
  await load(store, 'feed', {});
  await eventually(async () => expect(await storedText(other)).toContain('feed'));
  expect(copyIn(store, drawing)).toBeUndefined();
  expect(await storedText(other)).not.toContain('Diary');

  await community.signInAs(owner);
  await eventually(() => expect(copyIn(store, drawing)).toEqual(drawing));
});

test('a record that has gone leaves the cache', async () => {
  const { owner, drawing, store } = await seePrivateDrawing();
  await owner.call('delete', `/drawings/${drawing.id}`);
  expect(await load(store, 'drawing', drawing.id)).toBeNull();
  await eventually(async () => expect(await storedText(owner)).not.toContain('Diary'));
});

test('deleting the account removes its cache', async () => {
  const { owner, store } = await seePrivateDrawing();
  await store.dispatch(deleteAccount(owner.password));
  await eventually(async () => expect(await readResponses(owner.id)).toEqual([]));
});

test('many searches keep only the newest, and do not push out the feed', async () => {
  const artist = await newArtist(community.server);
  const store = await community.signInAs(artist);
  await load(store, 'feed', {});
  for (let n = 10; n < 40; n++) await load(store, 'tagged', { tag: `tag${n}` });

  await eventually(async () => expect(await storedText(artist)).toContain('tag39'));
  expect(await storedText(artist)).toContain('feed');
  expect(await storedText(artist)).not.toContain('tag10');
});
