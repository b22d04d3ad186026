import { screen } from '@testing-library/react-native';
import { launchLibrary } from './libraryStores';
import { pressControl, renderApp } from './renderApp';

/** Stores one jam for each entry of `jamFields`, oldest first. The last one was open last. */
export async function storeJams(jamFields) {
  jest.useFakeTimers();
  const app = await launchLibrary();
  await app.library.deleteJam(app.getJam().id);
  const jamIds = [];
  for (const fields of jamFields) {
    jamIds.push(await app.addJam(fields));
    jest.setSystemTime(Date.now() + 1);
  }
  await app.quitApp();
  return { fileStore: app.fileStore, jamIds };
}

/** Launches the app on `fileStore` and opens the Library from the Grid. */
export async function renderLibrary(fileStore) {
  const app = await renderApp({ services: { fileStore } });
  await pressControl(/^Jams/);
  return app;
}

/** Returns the names on the mounted cards, in order. */
export function getCardNames() {
  return screen
    .queryAllByRole('button', { name: /^Actions for / })
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
}

export const pressCard = (name) => pressControl(new RegExp(`^${name}, `));

export async function chooseJamAction(name, actionLabel) {
  await pressControl(`Actions for ${name}`);
  await pressControl(actionLabel);
}
