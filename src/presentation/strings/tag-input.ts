export const tagInputStrings = {
  label: 'Add tag',
  formatRemoveLabel: (tagName: string): string => `Remove tag ${tagName}`,
  formatSuggestionLabel: (tagName: string): string => `Use tag ${tagName}`,
};
