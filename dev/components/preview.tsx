import { useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { StartupState } from '../runtime/start-preview';
import { PhoneScreen } from './phone/phone-screen';
import { SimulatorPanel } from './simulator/simulator-panel';
import { SimulatorContext } from './simulator-context';

function Notice({ title, body }: { title: string; body: string }) {
  return (
    <div className="notice" role="alert">
      <h1>{title}</h1>
      <p>{body}</p>
    </div>
  );
}

export function Preview({ startupStore }: { startupStore: StoreApi<StartupState> }) {
  const startup = useStore(startupStore);
  // Has an effect only in a narrow window; a wide window always shows the panel.
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  switch (startup.status) {
    case 'loading':
      return null;
    case 'locked_by_other_tab':
      return (
        <Notice
          title="The preview is open in another tab"
          body="Only one tab can use the database. Close the other tab, and this one continues."
        />
      );
    case 'failed':
      return (
        <Notice
          title="The preview could not start"
          body={`Open it on localhost, outside private browsing. ${String(startup.error)}`}
        />
      );
    case 'ready':
      return (
        <SimulatorContext value={startup.simulator}>
          <div className="preview">
            <PhoneScreen onOpenSimulator={() => setIsPanelOpen(true)} />
            <SimulatorPanel isOpen={isPanelOpen} onClose={() => setIsPanelOpen(false)} />
          </div>
        </SimulatorContext>
      );
  }
}
