import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { App } from '../../src/App.js';
import { DatePickerSheet } from '../../src/components/common/DatePickerSheet.js';
import { closeLibrary, openLibrary } from '../../src/services/library/openLibrary.js';
import { createViewFakes } from '../fakes/viewFakes.js';
import { addTeardownTask } from './teardown.js';
import { createTestAdapters } from './testLibrary.js';

function DateInput({ title, onChange }) {
  return <TextInput aria-label={`${title} calendar`} onChangeText={onChange} />;
}

function FakeDatePicker(props) {
  return <DatePickerSheet {...props} Calendar={DateInput} />;
}

/** Records the app's connections, so that a test can read its database and teardown can wait for the close. */
function trackConnections(sqlite) {
  const connections = [];
  async function openConnection(path) {
    const connection = await sqlite.openConnection(path);
    const { promise: closing, resolve } = createDeferred();
    connections.push({ ...connection, closing });
    return { ...connection, close: () => connection.close().then(resolve) };
  }
  return { connections, sqlite: { openConnection } };
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/**
 * Renders the whole app on real SQLite and files. `seed(context)` fills the library first, and its result is
 * returned as `seeded`. Other options are those of createTestAdapters. `selectRows` reads the app's database.
 */
export async function renderApp({ seed, controls, ...overrides } = {}) {
  const baseAdapters = createTestAdapters({ controls: { notificationPermission: 'granted', ...controls } });
  const adapters = {
    ...baseAdapters,
    ...createViewFakes(baseAdapters),
    DatePicker: FakeDatePicker,
    ...overrides,
  };
  let seeded;
  if (seed) {
    const context = await openLibrary(adapters);
    seeded = await seed(context);
    await closeLibrary(context);
  }

  const { connections, sqlite } = trackConnections(adapters.sqlite);
  addTeardownTask(() => Promise.all(connections.map((connection) => connection.closing)));
  render(<App adapters={{ ...adapters, sqlite }} />);
  await screen.findAllByRole('heading');
  return {
    adapters,
    seeded,
    user: userEvent.setup(),
    selectRows: (sql, parameters) => connections.at(-1).selectRows(sql, parameters),
  };
}

/** Waits for a control, then presses it. `name` is its label or text, as a string or a pattern. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressTab(name) {
  return pressControl(new RegExp(`^${name}`), 'tab');
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Picks `date` (YYYY-MM-DD) in the open date picker that has this `title`. */
export async function confirmDate(title, date) {
  await fillField(`${title} calendar`, date);
  await pressControl('Done');
}

export async function fillDateField(label, date) {
  await pressControl(new RegExp(`^${label}`));
  await confirmDate(label, date);
}

/** Tells the app that it is in the foreground again, as after a change of date or permission. */
export function returnToForeground() {
  return act(async () => AppState.emitChange('active'));
}
