import { screen, type userEvent, waitFor } from '@testing-library/react-native';
import type { createFakeServices } from '../../support/createFakeServices';

type User = ReturnType<typeof userEvent.setup>;

/** A phase's buttons ignore touches for a moment after they appear. */
export async function findEnabledButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(button).toBeEnabled());
  return button;
}

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await findEnabledButton(name));
}

export async function openSettingsRow(user: User, name: RegExp) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(user, name);
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

/** Holds every backup and restore at its first checksum. */
export function stallHashing(services: ReturnType<typeof createFakeServices>) {
  services.sha256 = { computeDigest: () => new Promise(() => {}) };
}
