// Published drawings: their lists, their owner's changes, and likes.
import * as service from '../../services/drawings';
import { createTurns } from '../../storage/inTurn';
import { selectScope } from '../account/selectors';
import { communityApi, listEndpoint, recordEndpoint, writeEndpoint } from './api';
import { changeCopies, removeCopies } from './copies';

export const {
  useFeedInfiniteQuery,
  useTaggedInfiniteQuery,
  useArtistDrawingsInfiniteQuery,
  useDrawingQuery,
  useEditDrawingMutation,
  useDeleteDrawingMutation,
} = communityApi.injectEndpoints({
  endpoints: (build) => ({
    feed: listEndpoint(build, service.listFeed),
    tagged: listEndpoint(build, service.listTagged),
    artistDrawings: listEndpoint(build, service.listDrawingsBy, {
      providesTags: (pages, error, { userId }) => [{ type: 'ArtistDrawings', id: userId }],
    }),
    drawing: recordEndpoint(build, service.fetchDrawing),
    editDrawing: writeEndpoint(build, service.patchDrawing, {
      onSaved: (drawing, dispatch) => dispatch(changeCopies('drawing', drawing.id, drawing)),
    }),
    deleteDrawing: writeEndpoint(build, service.removeDrawing, {
      onSaved: (answer, dispatch, id) => dispatch(removeCopies('drawing', id)),
    }),
  }),
});

/**
 * Shows the change at once. Quick taps reach the server in order, and after the last of them the
 * drawing shows what the server last confirmed.
 */
export const toggleLike =
  ({ id, liked, likeCount }) =>
  async (dispatch, getState, kept) => {
    const scope = selectScope(getState());
    const key = `${scope}/${id}`;
    kept.likes ??= {};
    kept.likes[key] ??= { inTurn: createTurns(), waiting: 0, confirmed: { liked, likeCount } };
    const taps = kept.likes[key];
    const show = (fields) => dispatch(changeCopies('drawing', id, fields));

    show({ liked: !liked, likeCount: likeCount + (liked ? -1 : 1) });
    taps.waiting += 1;
    try {
      taps.confirmed = await taps.inTurn(() => service.postLike(id, !liked, { scope }));
      // A list that was asked for before the tap may still bring the old count.
      await Promise.all(dispatch(communityApi.util.getRunningQueriesThunk()));
    } finally {
      taps.waiting -= 1;
      if (taps.waiting === 0) {
        delete kept.likes[key];
        if (selectScope(getState()) === scope) show(taps.confirmed);
      }
    }
  };
