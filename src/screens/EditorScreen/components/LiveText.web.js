// Text changed through `ref.show(text)`, with no React render.
import { useImperativeHandle, useRef } from 'react';
import { Text } from 'react-native';

export function LiveText({ ref, style }) {
  const node = useRef(null);
  useImperativeHandle(ref, () => ({ show: (text) => node.current.replaceChildren(text) }), []);
  return <Text ref={node} style={style} />;
}
