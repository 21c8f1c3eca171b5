import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
} from '@/core/permissions/permissions';

import { ChoiceField } from './field';
import type { Option } from './segmented-control';
import type { SimulatorProps } from './simulator-props';

type StatusOptions = readonly Option<PermissionStatus>[];

const LABELS: Record<PermissionKind, string> = {
  location: 'Location',
  motion: 'Motion',
  notifications: 'Notifications',
  camera: 'Camera',
  photoLibrary: 'Photo library',
  music: 'Music',
};

const ANSWER_OPTIONS: StatusOptions = [
  ['granted', 'Allow'],
  ['denied', 'Deny'],
];

const EXTRA_OPTIONS: Partial<Record<PermissionKind, StatusOptions>> = {
  location: [
    ['approximate', 'Approximate'],
    ['servicesDisabled', 'GPS off'],
  ],
  motion: [['unavailable', 'No sensor']],
};

export function PermissionsTab({ simulator }: SimulatorProps): ReactNode {
  const { device } = simulator;
  const statuses = useStore(device, (state) => state.permissionStatuses);
  const promptAnswer = useStore(device, (state) => state.promptAnswer);

  return (
    <>
      {PERMISSION_KINDS.map((kind) => (
        <ChoiceField<PermissionStatus>
          key={kind}
          label={LABELS[kind]}
          options={[
            ['undetermined', 'Ask'],
            ...ANSWER_OPTIONS,
            ...(EXTRA_OPTIONS[kind] ?? []),
          ]}
          value={statuses[kind]}
          onChange={(status) => simulator.setPermission(kind, status)}
        />
      ))}
      <ChoiceField
        label="Answer when the app asks"
        options={ANSWER_OPTIONS}
        value={promptAnswer}
        onChange={(answer) =>
          simulator.setDeviceState({ promptAnswer: answer })
        }
      />
    </>
  );
}
