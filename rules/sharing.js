// Limits on what an account syncs and shares.
const { textRule } = require('./text');

const MINUTE_MS = 60 * 1000;
const DRAFT_TITLE_LENGTH = { min: 0, max: 200 };

module.exports = {
  DRAFT_TITLE_LENGTH,
  EDIT_LOCK_MS: 10 * MINUTE_MS,
  FRIEND_RESEND_WAIT_MS: 7 * 24 * 60 * MINUTE_MS,
  MAX_COLLABORATORS: 4,
  MAX_CUSTOM_BRUSHES: 500,
  MAX_MEDIA_BYTES: 256 * 1024 * 1024,
  MAX_PICTURE_SIDE: 4096,
  PAGE_SIZE: 30,
  checkDraftTitle: textRule('Title', DRAFT_TITLE_LENGTH),
};
