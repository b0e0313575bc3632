import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '../../../src/core/devices';
import {
  DEPOT_POSITION,
  setPermission,
  type SettingsStore,
} from '../simulator/settings.store';
import { OPEN_SETTINGS_EVENT } from '../simulator/window-events';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
];

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

function highlightPermissions(group: HTMLElement | null) {
  group?.querySelector<HTMLElement>('input:not(:checked)')?.focus();
  group?.animate(
    [{ offset: 0.5, background: '#fde68a', boxShadow: '0 0 0 8px #fde68a' }],
    { duration: 900, iterations: 3 },
  );
}

export function PhoneSwitches({ settings }: { settings: SettingsStore }) {
  const { isAirplaneModeOn, isStorageFull, permissions, position } =
    useStore(settings);
  const permissionsRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const listener = () => highlightPermissions(permissionsRef.current);
    window.addEventListener(OPEN_SETTINGS_EVENT, listener);
    return () => window.removeEventListener(OPEN_SETTINGS_EVENT, listener);
  }, []);

  return (
    <section className="switch-columns">
      <div>
        <h2>Phone</h2>
        <Switch
          label="Airplane mode"
          isOn={isAirplaneModeOn}
          onChange={isOn => settings.setState({ isAirplaneModeOn: isOn })}
        />
        <Switch
          label="No GPS fix"
          isOn={position === null}
          onChange={isOn =>
            settings.setState({ position: isOn ? null : DEPOT_POSITION })
          }
        />
        <Switch
          label="Storage full"
          isOn={isStorageFull}
          onChange={isOn => settings.setState({ isStorageFull: isOn })}
        />
      </div>
      <div ref={permissionsRef}>
        <h2>Permissions</h2>
        {PERMISSION_LABELS.map(([name, label]) => (
          <Switch
            key={name}
            label={label}
            isOn={permissions[name]}
            onChange={isOn => setPermission(settings, name, isOn)}
          />
        ))}
      </div>
    </section>
  );
}
