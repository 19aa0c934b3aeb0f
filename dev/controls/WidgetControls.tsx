import { lazy, Suspense, useState } from 'react';
import { useStore } from 'zustand';

import { SHORTCUT_PATHS } from '@/constants/links';
import { shortcuts } from '@/locales/en/native.json';
import { keysOf } from '@/utils/keysOf';

import { fakeSystemStore, requestRoute, runBackgroundRefresh } from '../browser/browserSystemPorts';
import { DevButton } from './DevButton';

const WidgetPreview = lazy(() => import('./WidgetPreview'));

function WidgetTimeline() {
  const timeline = useStore(fakeSystemStore, (state) => state.widgetTimeline);
  const [entryIndex, setEntryIndex] = useState(0);
  const entry = timeline[entryIndex] ?? timeline[0];
  if (!entry) return null;
  return (
    <section data-testid="widget">
      <h2>Widget (Android layout)</h2>
      <Suspense>
        <WidgetPreview entry={entry} />
      </Suspense>
      <label>
        Timeline{' '}
        <input
          type="range"
          max={timeline.length - 1}
          value={entryIndex}
          onChange={(event) => setEntryIndex(event.target.valueAsNumber)}
        />{' '}
        {new Date(entry.at).toLocaleTimeString([], { timeStyle: 'short' })}
      </label>
      <h2>Siri</h2>
      <p>{entry.answers.biteNow}</p>
      <p>{entry.answers.nextWindow}</p>
    </section>
  );
}

function LockScreenContent() {
  const session = useStore(fakeSystemStore, (state) => state.lockScreenSession);
  return (
    <section data-testid="lock-screen">
      <h2>Lock screen</h2>
      <p style={{ whiteSpace: 'pre-line' }}>
        {session ? [session.title, session.startText, session.body].join('\n') : 'Empty'}
      </p>
    </section>
  );
}

export function WidgetControls() {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      <section>
        <h2>Outside the app</h2>
        {keysOf(SHORTCUT_PATHS).map((id) => (
          <DevButton
            key={id}
            label={`Shortcut: ${shortcuts[id].title}`}
            action={() => requestRoute(SHORTCUT_PATHS[id])}
          />
        ))}
        <DevButton label="Run background refresh" action={runBackgroundRefresh} />
        <DevButton label="Toggle widget and lock screen" action={() => setExpanded(!isExpanded)} />
      </section>
      {isExpanded && <WidgetTimeline />}
      {isExpanded && <LockScreenContent />}
    </>
  );
}
