// Forum threads, their posts, and reports.
import * as forum from '../../services/forum';
import * as reports from '../../services/reports';
import { communityApi, listEndpoint, recordEndpoint, writeEndpoint } from './api';
import { addCopy } from './copies';

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  usePostsInfiniteQuery,
  useReportsInfiniteQuery,
  useCreateThreadMutation,
  useReplyMutation,
  useReportMutation,
  useSettleReportMutation,
} = communityApi.injectEndpoints({
  endpoints: (build) => ({
    threads: listEndpoint(build, forum.listThreads),
    thread: recordEndpoint(build, forum.fetchThread),
    posts: listEndpoint(build, forum.listPosts, {
      providesTags: (pages, error, { threadId }) => [{ type: 'Posts', id: threadId }],
    }),
    reports: listEndpoint(build, reports.listReports, { providesTags: ['Reports'] }),
    createThread: writeEndpoint(build, forum.postThread, {
      onSaved: (thread, dispatch) => dispatch(addCopy('thread', thread)),
    }),
    reply: writeEndpoint(build, forum.postReply, {
      invalidatesTags: (post) => (post ? [{ type: 'Posts', id: post.threadId }] : []),
    }),
    report: writeEndpoint(build, reports.postReport),
    settleReport: writeEndpoint(build, reports.postVerdict, { invalidatesTags: ['Reports'] }),
  }),
});
