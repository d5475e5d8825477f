import { screen, type userEvent, within } from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getCard(title: string) {
  return getButton(new RegExp(`^${title}`));
}

/** The titles of the cards, from top to bottom. A card's text is its icon, title, then steps. */
export function listCardTitles() {
  return screen
    .queryAllByRole('button', { name: /\d steps?/ })
    .map((card) => within(card).getAllByText(/\w/)[0]?.props.children);
}

export function searchFor(user: User, query: string) {
  return user.paste(screen.getByLabelText('Search by name or label'), query);
}

/** Opens the menu of the card or category `name`, and presses its entry `label`. */
export async function pressMenuItem(user: User, name: string, label: string) {
  await user.press(screen.getByHintText(name));
  await user.press(getButton(label));
}
