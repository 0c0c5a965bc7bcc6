// A real server for one test file, and stores on the test phone that are signed in to it.
import Constants from 'expo-constants';
import { createStore, launch } from '../..';
import { wipeDisk } from '../../../../tests/support/phone/disk';
import { startTestServer } from '../../../../tests/support/server';
import { disconnect, signIn } from '../../account/session';

/** Call it at the top of a test file. `server` is there once the tests run. */
export function setUpCommunity() {
  let store;
  const community = {
    /** Starts the app's store on whatever the phone's disk holds. */
    async restart() {
      store?.dispatch(disconnect());
      store = createStore();
      await store.dispatch(launch());
      return store;
    },
    async signInAs({ email, password }) {
      if (!store) await community.restart();
      await store.dispatch(signIn({ email, password }));
      return store;
    },
  };

  beforeAll(async () => {
    community.server = await startTestServer();
  });
  beforeEach(() => {
    Constants.expoConfig.extra.serverUrl = community.server.url;
  });
  afterEach(() => {
    store?.dispatch(disconnect());
    store = undefined;
    wipeDisk();
  });
  afterAll(async () => {
    await community.server.close();
    // The toolkit notes its last subscriptions after half a second, and tells of that a frame later.
    await new Promise((resolve) => setTimeout(resolve, 500));
    await new Promise(requestAnimationFrame);
  });
  return community;
}
