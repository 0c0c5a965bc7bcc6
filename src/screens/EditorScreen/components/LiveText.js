// Text changed through `ref.show(text)`, with no React render. Only a text input allows that.
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export function LiveText({ ref, style }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => ({ show: (text) => input.current.setNativeProps({ text }) }), []);
  return (
    <TextInput
      ref={input}
      aria-hidden
      editable={false}
      pointerEvents="none"
      maxFontSizeMultiplier={1.2}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0 } });
