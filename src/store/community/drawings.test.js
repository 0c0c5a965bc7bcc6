// Likes, as every cached copy of a drawing shows them.
import fc from 'fast-check';
import { newArtist } from '../../../tests/support/community';
import { communityApi } from './api';
import { toggleLike } from './drawings';
import { setUpCommunity } from './testing/community';

const community = setUpCommunity();
const { drawing: byId, feed } = communityApi.endpoints;

async function openFeed() {
  const [owner, fan] = await Promise.all([1, 2].map(() => newArtist(community.server)));
  const { id } = await owner.publish();
  await fan.follow(owner);
  const store = await community.signInAs(fan);
  await Promise.all([store.dispatch(feed.initiate({})), store.dispatch(byId.initiate(id))]);
  const copies = () => [
    byId.select(id)(store.getState()).data,
    feed.select({})(store.getState()).data.pages[0].items[0],
  ];
  const tapQuickly = (times) =>
    Promise.allSettled(
      Array.from({ length: times }, () => store.dispatch(toggleLike(copies()[0]))),
    );
  return { owner, fan, path: `/drawings/${id}`, copies, tapQuickly };
}

test('after any burst of taps, the server and every copy agree with the last tap', async () => {
  const { fan, path, copies, tapQuickly } = await openFeed();
  let total = 0;
  const property = fc.asyncProperty(fc.integer({ min: 1, max: 6 }), async (taps) => {
    total += taps;
    const expected = { liked: total % 2 === 1, likeCount: total % 2 };
    const settled = tapQuickly(taps);
    expect(copies()).toMatchObject([expected, expected]);
    await settled;
    expect([...copies(), await fan.get(path)]).toMatchObject([expected, expected, expected]);
  });
  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test.each([1, 2, 3])('%d refused taps leave the drawing as it was', async (taps) => {
  const { owner, path, copies, tapQuickly } = await openFeed();
  const before = copies();
  await owner.call('patch', path, { visibility: 'private' });
  const outcomes = await tapQuickly(taps);
  expect(outcomes.map(({ reason }) => reason.status)).toEqual(Array(taps).fill(404));
  expect(copies()).toEqual(before);
});
