// Hides the app, a sheet or a dialog from screen readers while another sheet or dialog lies over it.
// Android has no way to mark a view as modal, and iOS's hides only that view's siblings.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

// Topmost last.
let covers = [];
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setCovers(next) {
  covers = next;
  listeners.forEach((listener) => listener());
}

/** Counts the calling component as a cover while it is mounted. Gives its name for `Coverable`. */
export function useCover() {
  const [cover] = useState(() => Symbol('cover'));
  useEffect(() => {
    setCovers([...covers, cover]);
    return () => setCovers(covers.filter((other) => other !== cover));
  }, [cover]);
  return cover;
}

/** Without a `cover` it is the app itself, which lies under them all. */
export function Coverable({ cover, style, ...viewProps }) {
  const isCovered = useSyncExternalStore(subscribe, () =>
    cover ? covers.slice(0, -1).includes(cover) : covers.length > 0,
  );
  // A view that is flattened away until it is hidden would move all its native children.
  return (
    <View collapsable={false} aria-hidden={isCovered} style={[styles.fill, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
