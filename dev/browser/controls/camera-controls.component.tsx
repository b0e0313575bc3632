import type { ChangeEvent, ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  SAMPLE_BARCODE,
  SCENE_SUBJECTS,
  type CameraSource,
  type SceneQuality,
} from '../camera/camera-source';
import { showFile } from '../camera/chosen-file';
import type { SettingsStore } from '../simulator/settings.store';
import { formatIdentifier } from '../ui/format.util';

const QUALITY_LABELS: [SceneQuality, string][] = [
  ['good', 'Good'],
  ['dark', 'Dark'],
  ['unlit', 'Needs torch'],
  ['blurry', 'Blurry'],
  ['small', 'Small'],
];

interface SourceChipProps {
  settings: SettingsStore;
  source: CameraSource;
  children: ReactNode;
}

function SourceChip({ settings, source, children }: SourceChipProps) {
  const isSelected = useStore(settings, state =>
    shallow(state.cameraSource, source),
  );
  return (
    <button
      className="chip"
      aria-pressed={isSelected}
      onClick={() => settings.setState({ cameraSource: source })}
    >
      {children}
    </button>
  );
}

export function CameraControls({ settings }: { settings: SettingsStore }) {
  const { cameraSource, sceneQuality } = useStore(settings);
  const fileName = cameraSource.kind === 'file' ? cameraSource.name : undefined;

  async function chooseFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      await showFile(settings, file);
      // Without this, choosing the same file again fires no change event.
      target.value = '';
    }
  }

  return (
    <section>
      <h2>The camera sees</h2>
      <div className="chips">
        <SourceChip settings={settings} source={{ kind: 'automatic' }}>
          Automatic
        </SourceChip>
        <label
          className="chip"
          data-selected={fileName !== undefined}
          title={fileName}
        >
          File…
          <input type="file" accept="image/*" onChange={chooseFile} />
        </label>
        <SourceChip settings={settings} source={{ kind: 'webcam' }}>
          Webcam
        </SourceChip>
        <SourceChip
          settings={settings}
          source={{ kind: 'barcode', value: SAMPLE_BARCODE }}
        >
          Barcode
        </SourceChip>
        {SCENE_SUBJECTS.map(subject => (
          <SourceChip
            key={subject}
            settings={settings}
            source={{ kind: 'scene', subject }}
          >
            {formatIdentifier(subject)}
          </SourceChip>
        ))}
      </div>
      <fieldset className="segments" aria-label="Scene quality">
        {QUALITY_LABELS.map(([quality, label]) => (
          <button
            key={quality}
            aria-pressed={quality === sceneQuality}
            onClick={() => settings.setState({ sceneQuality: quality })}
          >
            {label}
          </button>
        ))}
      </fieldset>
      <h2>A van's QR label</h2>
      <div className="chips labels">
        {window.pageConfig.labels.map(({ plate, qrCode, description }) => (
          <SourceChip
            key={qrCode}
            settings={settings}
            source={{ kind: 'label', plate, qrCode }}
          >
            <strong>{plate}</strong> <small>{description}</small>
          </SourceChip>
        ))}
      </div>
    </section>
  );
}
