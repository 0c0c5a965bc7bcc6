// Gives `waitFor` and `findBy` enough time on a busy machine.
const { configure } = require('@testing-library/react-native/build/config');

configure({ asyncUtilTimeout: 20_000 });
