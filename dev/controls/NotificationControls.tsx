import { useStore } from 'zustand';

import { fakeSystemStore, requestRoute } from '../browser/browserSystemPorts';
import { DevButton } from './DevButton';

export function NotificationControls() {
  const notifications = useStore(fakeSystemStore, (state) => state.notifications);
  return (
    <section>
      <h2>Scheduled notifications</h2>
      <DevButton
        label="Allow notifications"
        action={() => fakeSystemStore.setState({ permission: 'granted' })}
      />
      <DevButton
        label="Deny notifications"
        action={() => fakeSystemStore.setState({ permission: 'denied' })}
      />
      {notifications.map(({ id, deliverAt, title, body, path }) => (
        <button
          key={id}
          data-testid="notification"
          style={{ width: '100%', textAlign: 'left', whiteSpace: 'pre-line' }}
          onClick={() => requestRoute(path)}
        >
          {[new Date(deliverAt).toLocaleString(), title, body].join('\n')}
        </button>
      ))}
    </section>
  );
}
