// Field rules for threads, posts and reports.
const { choiceRule, textRule } = require('./text');

const THREAD_TITLE_LENGTH = { min: 5, max: 100 };
const POST_LENGTH = { min: 1, max: 5000, multiline: true };
const REASON_LENGTH = { min: 0, max: 300, multiline: true };

module.exports = {
  checkPostBody: textRule('Message', POST_LENGTH),
  checkReportReason: textRule('Reason', REASON_LENGTH),
  checkReportTarget: choiceRule('Target type', ['drawing', 'thread', 'post']),
  checkThreadTitle: textRule('Title', THREAD_TITLE_LENGTH),
};
