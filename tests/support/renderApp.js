// Renders the real app, or one part of it among the app's providers, under Jest.
const { NavigationContainer } = require('@react-navigation/native');
const { render, waitFor } = require('@testing-library/react-native');
const Constants = require('expo-constants').default;
const { loadAsync } = require('expo-font');
const { default: App, AppProviders } = require('../../App');
const { ICON_FONTS } = require('../../src/components/Icon');
const { createStore } = require('../../src/store');

/**
 * Launches the app on whatever the test phone's disk holds, and resolves once its first screen
 * shows. To restart it, unmount and call this again.
 */
async function renderApp({ serverUrl, store = createStore() } = {}) {
  Constants.expoConfig.extra.serverUrl = serverUrl;
  const view = render(<App store={store} />);
  await waitFor(() => expect(view.queryByLabelText('Loading')).toBeNull());
  return { ...view, store };
}

/** The store is real but not launched. */
async function renderPart(element, { store = createStore() } = {}) {
  await loadAsync(ICON_FONTS);
  const wrapper = ({ children }) => (
    <AppProviders store={store}>
      <NavigationContainer>{children}</NavigationContainer>
    </AppProviders>
  );
  return { ...render(element, { wrapper }), store };
}

module.exports = { renderApp, renderPart };
