// The base of a finish challenge: one of the artist's public drawings, chosen with its layers in view.
import { useState } from 'react';
import { Keyboard, Text } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FormPart } from '../../../components/FormPart';
import { LinkRow } from '../../../components/LinkRow';
import { PagedList } from '../../../components/PagedList';
import { Picture } from '../../../components/Picture';
import { ListSheet } from '../../../components/ListSheet';
import { text } from '../../../constants/theme';
import { useRemoteList } from '../../../hooks/useRemote';
import { selectScope } from '../../../store/account/selectors';
import { useArtistDrawingsInfiniteQuery } from '../../../store/community/drawings';
import { styles } from '../styles';
import { BaseLayersSheet } from './BaseLayersSheet';

function PublicDrawings({ onChoose }) {
  const userId = useSelector(selectScope);
  const list = useRemoteList(useArtistDrawingsInfiniteQuery, { userId, visibility: 'public' });
  return (
    <PagedList
      list={list}
      data={list.items?.filter((drawing) => !drawing.hidden)}
      renderItem={({ item }) => (
        <Card label={item.title} style={styles.choice} onPress={() => onChoose(item)}>
          <Picture thumbKey={item.thumbKey} fit="cover" style={styles.choicePicture} />
          <Text style={[text.strong, styles.grow]}>{item.title}</Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="images-outline"
          title="No public drawings yet"
          hint="Publish a drawing as Public first. Others can then finish it."
        />
      }
    />
  );
}

export function BaseField({ base, error, onChange }) {
  const [isChoosing, setChoosing] = useState(false);
  const [candidate, setCandidate] = useState(null);

  function open() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function accept() {
    onChange(candidate);
    setCandidate(null);
    setChoosing(false);
  }

  return (
    <FormPart label="Base drawing" hint="Entrants get a copy of its layers." error={error}>
      {base ? <Picture thumbKey={base.thumbKey} label={base.title} style={styles.chosen} /> : null}
      <LinkRow
        icon="images-outline"
        title={base ? 'Choose another drawing' : 'Choose a drawing'}
        onPress={open}
      />
      <ListSheet
        title="Your public drawings"
        visible={isChoosing && !candidate}
        onClose={() => setChoosing(false)}
      >
        <PublicDrawings onChoose={setCandidate} />
      </ListSheet>
      {candidate ? (
        <BaseLayersSheet drawing={candidate} onAccept={accept} onClose={() => setCandidate(null)} />
      ) : null}
    </FormPart>
  );
}
