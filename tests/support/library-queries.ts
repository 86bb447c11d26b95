import { screen, within } from '@testing-library/react-native';

export const SEARCH_LABEL = 'Search titles, tags, ingredients';

/** The order is the visual one only until the list first recycles a row. */
export function listCardTitles() {
  return screen
    .queryAllByTestId('recipe-card')
    .map((card) => within(card).getAllByText(/./)[0].props.children);
}
