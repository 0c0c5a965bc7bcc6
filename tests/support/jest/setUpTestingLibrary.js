// Gives `waitFor` and `findBy` enough time on a busy machine, and unmounts as soon as a test ends.
const { default: cleanup } = require('@testing-library/react-native/build/cleanup');
const { configure } = require('@testing-library/react-native/build/config');

configure({ asyncUtilTimeout: 20_000 });

// The library's own clean-up waits a turn first, in which a list's timer can render outside `act`.
afterEach(() => cleanup());
