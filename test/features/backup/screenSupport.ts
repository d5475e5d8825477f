import { screen, type userEvent } from '@testing-library/react-native';
import type { createFakeServices } from '../../support/createFakeServices';

export type User = ReturnType<typeof userEvent.setup>;

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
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
