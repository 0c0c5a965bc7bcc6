// The two things that can be searched for.
import { DISPLAY_NAME_LENGTH } from '../../../rules/account';
import { checkTag } from '../../../rules/drawing';
import { textRule } from '../../../rules/text';

export const TYPING_PAUSE_MS = 400;

export const MODES = {
  tag: {
    chip: 'Drawings',
    icon: 'pricetag-outline',
    field: 'Tag',
    check: checkTag,
    invitation: { title: 'Find drawings by tag', hint: 'Type one tag, such as cats or portrait.' },
  },
  name: {
    chip: 'Artists',
    icon: 'person-outline',
    field: 'Display name',
    check: textRule('Display name', { min: 1, max: DISPLAY_NAME_LENGTH.max }),
    invitation: { title: 'Find an artist', hint: 'Type the start of their display name.' },
  },
};
