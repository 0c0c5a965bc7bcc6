// A drawing's title, tags, visibility and challenge link, as Publish and Edit both ask for them.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  checkDrawingTitle,
  checkTags,
  checkVisibility,
  MAX_TAGS,
  splitTags,
} from '../../rules/drawing';
import { VISIBILITY_LOOKS } from '../constants/community';
import { useRemoteList } from '../hooks/useRemote';
import { useChallengesInfiniteQuery } from '../store/community/challenges';
import { ChallengeCard } from './ChallengeCard';
import { ChoiceField } from './ChoiceField';
import { EmptyState } from './EmptyState';
import { Field } from './Field';
import { FormPart } from './FormPart';
import { LinkRow } from './LinkRow';
import { PagedList } from './PagedList';
import { PillButton } from './PillButton';
import { ListSheet } from './ListSheet';

export const DRAWING_CHECKS = {
  title: checkDrawingTitle,
  tags: (typed) => checkTags(splitTags(typed)),
  visibility: checkVisibility,
};

function OpenChallenges({ onChoose }) {
  const list = useRemoteList(useChallengesInfiniteQuery, {});
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon="trophy-outline" title="No open challenges" />}
      renderItem={({ item }) => <ChallengeCard challenge={item} onPress={() => onChoose(item)} />}
    />
  );
}

function ChallengeLink({ challenge, onChange }) {
  const [isChoosing, setChoosing] = useState(false);
  const title = challenge?.title ?? 'None';

  function open() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function choose(chosen) {
    setChoosing(false);
    onChange(chosen);
  }

  return (
    <FormPart label="Challenge">
      <LinkRow icon="trophy-outline" title={title} label={`Challenge: ${title}`} onPress={open} />
      {challenge ? (
        <PillButton variant="text" label="Remove the link" onPress={() => onChange(null)} />
      ) : null}
      <ListSheet title="Link a challenge" visible={isChoosing} onClose={() => setChoosing(false)}>
        <OpenChallenges onChoose={choose} />
      </ListSheet>
    </FormPart>
  );
}

/** The form's values are `{ title, tags (as typed), visibility, challenge }`. */
export function DrawingFields({ form }) {
  return (
    <>
      <Field label="Title" {...form.textField('title')} />
      <Field
        label="Tags"
        placeholder="cats ink night-sky"
        hint={`Up to ${MAX_TAGS}, with spaces between them`}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.textField('tags')}
      />
      <ChoiceField
        label="Visibility"
        looks={VISIBILITY_LOOKS}
        value={form.values.visibility}
        onChange={(visibility) => form.change({ visibility })}
      />
      <ChallengeLink
        challenge={form.values.challenge}
        onChange={(challenge) => form.change({ challenge })}
      />
    </>
  );
}
