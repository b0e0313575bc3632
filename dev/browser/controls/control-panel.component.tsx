import type { RefObject } from 'react';
import logoUrl from '../../../docs/images/logo.svg';
import type { SettingsStore } from '../simulator/settings.store';
import { Icon } from '../ui/icon.component';
import { CameraControls } from './camera-controls.component';
import { LoginList } from './login-list.component';
import { PhoneSwitches } from './phone-switches.component';

interface ControlPanelProps {
  settings: SettingsStore;
  phoneRef: RefObject<HTMLIFrameElement | null>;
}

export function ControlPanel({ settings, phoneRef }: ControlPanelProps) {
  return (
    <section className="panel controls" aria-label="Controls">
      <link rel="icon" href={logoUrl} />
      <header className="row">
        <img src={logoUrl} alt="" width={34} />
        <h1 className="grow">Vanround</h1>
        <button
          className="button"
          onClick={() => phoneRef.current?.contentWindow?.location.reload()}
        >
          <Icon name="refresh" />
          Restart app
        </button>
      </header>
      <LoginList phoneRef={phoneRef} />
      <PhoneSwitches settings={settings} />
      <CameraControls settings={settings} />
    </section>
  );
}
