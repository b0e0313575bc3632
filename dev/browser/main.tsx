import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './controls/control-panel.component';
import { Desk } from './desk/desk.component';
import './page.css';
import { createSettingsStore } from './simulator/settings.store';

const phoneRef = createRef<HTMLIFrameElement>();

createRoot(document.getElementById('root')!).render(
  <main className="page">
    <ControlPanel settings={createSettingsStore()} phoneRef={phoneRef} />
    <div className="phone">
      <iframe
        ref={phoneRef}
        name="phone"
        title="Phone"
        src="/phone.html"
        allow="camera"
      />
    </div>
    <QueryClientProvider client={new QueryClient()}>
      <Desk />
    </QueryClientProvider>
  </main>,
);
