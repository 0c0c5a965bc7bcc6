// Shows each layer that entrants would get, since one layer can hold what another covers.
import { useCallback } from 'react';
import { Text, View } from 'react-native';
import { Pending } from '../../../components/Pending';
import { Picture } from '../../../components/Picture';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { text } from '../../../constants/theme';
import { useThunkResult } from '../../../hooks/useThunkResult';
import { previewBaseLayers } from '../../../store/community/finishBase';
import { styles } from '../styles';

function Layers({ layers, drawing }) {
  if (layers.length === 0) {
    return (
      <>
        <Text style={text.small}>It has no layers to share, so entrants get the picture.</Text>
        <Picture thumbKey={drawing.thumbKey} label={drawing.title} style={styles.chosen} />
      </>
    );
  }
  return (
    <>
      <Text style={text.small}>
        Entrants get these layers, with anything that other layers cover.
      </Text>
      <Row wrap spread style={styles.layers}>
        {layers.map(({ id, name, uri }) => (
          <View key={id} style={styles.layer}>
            <Picture uri={uri} label={`Layer: ${name}`} style={styles.layerPicture} />
            <Text numberOfLines={2} style={text.caption}>
              {name}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
}

export function BaseLayersSheet({ drawing, onAccept, onClose }) {
  const preview = useThunkResult(useCallback(() => previewBaseLayers(drawing.id), [drawing.id]));
  const layers = preview.result;
  return (
    <Sheet
      visible
      title={drawing.title}
      height="70%"
      footer={<PillButton label="Share these layers" disabled={!layers} onPress={onAccept} />}
      onClose={onClose}
    >
      {layers ? <Layers layers={layers} drawing={drawing} /> : <Pending remote={preview} />}
    </Sheet>
  );
}
