// A thread, its posts and the reply that is being written.
import { useRef, useState } from 'react';
import { checkPostBody } from '../../../rules/forum';
import { useForm } from '../../hooks/useForm';
import { useRemoteList, useRemoteRecord } from '../../hooks/useRemote';
import {
  usePostsInfiniteQuery,
  useReplyMutation,
  useThreadQuery,
} from '../../store/community/forum';

const CHECKS = { body: checkPostBody };

export function useThread(threadId) {
  const remote = useRemoteRecord(useThreadQuery, 'thread', threadId);
  const loaded = useRemoteList(usePostsInfiniteQuery, { threadId });
  const [reply] = useReplyMutation();
  // In a long thread, a reply lands on a page that has not loaded yet.
  const [replies, setReplies] = useState([]);
  const list = useRef(null);
  const followsEnd = useRef(false);

  const form = useForm({
    initial: { body: '' },
    checks: CHECKS,
    send: ({ body }, id) => reply({ threadId, id, body }).unwrap(),
    onSent(post) {
      if (!form.isUnsaved) form.clear();
      followsEnd.current = true;
      setReplies([...replies, post]);
    },
  });

  const isUnlisted = (post) => !loaded.items.some(({ id }) => id === post.id);
  const items = loaded.items && [...loaded.items, ...replies.filter(isUnlisted)];

  const stopFollowing = () => {
    followsEnd.current = false;
  };
  const listProps = {
    ref: list,
    // A list lays out its far rows bit by bit, so the end is followed until the reader takes over.
    onContentSizeChange: (width, height) =>
      followsEnd.current && list.current?.scrollToOffset({ offset: height, animated: false }),
    onTouchStart: stopFollowing,
    onWheel: stopFollowing,
  };
  return { remote, posts: { ...loaded, items }, form, listProps };
}
