import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { flushUpdates } from './render-app';

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function typeComment(comment: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);
}

export async function openPath(path: string) {
  act(() => router.push(path));
  await flushUpdates();
}

/** Dispatches the action of Android's back button. */
export async function goBack() {
  act(() => router.back());
  await flushUpdates();
}
