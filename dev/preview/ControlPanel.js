import { CONTROL_OPTIONS } from '../standIns/controls.js';

const SHOWN_NOTIFICATION_COUNT = 3;

const CONTROL_LABELS = {
  network: 'Network',
  cameraPermission: 'Camera',
  cameraStatus: 'Camera hardware',
  cameraSubject: 'Camera sees',
  notificationPermission: 'Notifications',
  drive: 'Cloud drive',
  billing: 'Store',
  languageModel: 'Language model',
  packDownload: 'Language packs',
};

export function ControlPanel({ preview, onChangeControl, onReloadApp }) {
  const { values, notifications, adapters } = preview;
  return (
    <aside className="panel">
      <h1>Dogear preview</h1>
      <p>The phone app, with stand-ins for what a browser lacks.</p>
      <button onClick={() => onReloadApp('scenario=sample')}>Load the sample home (if empty)</button>
      <button onClick={() => onReloadApp('language=en')}>English</button>
      <button onClick={() => onReloadApp('language=ar')}>العربية</button>
      <h2>Phone</h2>
      {Object.entries(CONTROL_OPTIONS).map(([name, options]) => (
        <label key={name}>
          {CONTROL_LABELS[name]}
          <select value={values[name]} onChange={({ target }) => onChangeControl(name, target.value)}>
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Date
        <input
          type="date"
          defaultValue={values.today}
          onChange={({ target }) => onChangeControl('today', target.value || null)}
        />
      </label>
      <h2>Next notifications</h2>
      {notifications.length === 0 && <p>None scheduled.</p>}
      {notifications.slice(0, SHOWN_NOTIFICATION_COUNT).map((notification) => (
        <button
          key={notification.id}
          onClick={() => adapters.notifier.simulateResponse(notification, 'open')}
        >
          {notification.title}
        </button>
      ))}
    </aside>
  );
}
