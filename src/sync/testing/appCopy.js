// Loads a copy of the app's own code that shares nothing with another: its own disk and server address.
import * as toolkit from '@reduxjs/toolkit';
import * as axios from 'axios';
import * as reactNative from 'react-native';
import * as graphics from '../../utils/graphics';

const DISK_CHANGES = ['writeFile', 'writeNewFile', 'removeFiles', 'removeFolder'];

/** `beforeDiskChange()` may throw to stop a change. `network.listener` is the app's to set. */
export function loadAppCopy({ folder, serverUrl, beforeDiskChange, network }) {
  let app;
  jest.isolateModules(() => {
    // These hold nothing of one device, and are slow to load.
    jest.doMock('@reduxjs/toolkit', () => toolkit);
    jest.doMock('axios', () => axios);
    jest.doMock('react-native', () => reactNative);
    jest.doMock('../../utils/graphics', () => graphics);

    const files = { ...require('../../storage/files.node') };
    files.setRoot(folder);
    for (const name of DISK_CHANGES) {
      const change = files[name];
      files[name] = async (...parameters) => {
        beforeDiskChange();
        return change(...parameters);
      };
    }
    jest.doMock('../../storage/files', () => files);
    jest.doMock('../../storage/deviceKey', () => require('../../storage/deviceKey.web'));
    jest.doMock('../../utils/newId', () => require('../../utils/newId.node'));
    jest.doMock('../../config/server', () => ({ getServerUrl: () => serverUrl }));
    jest.doMock('../../services/network', () => ({
      watchNetwork(listener) {
        network.listener = listener;
        return () => (network.listener = null);
      },
    }));

    app = Object.assign(
      {},
      require('../../store'),
      require('../../store/editor'),
      require('../../store/library'),
      require('../../store/drafts'),
      require('../../store/account/guestWork'),
      require('../../store/account/selectors'),
      require('../../store/account/session'),
      require('../../store/account/sharing'),
      require('../../store/account/syncing'),
      require('../../storage/drafts'),
      require('../../storage/workspace'),
      require('../../utils/penActivity'),
      require('../trackedDraft'),
    );
  });
  return app;
}
