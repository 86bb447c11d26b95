export const tabLabels = {
  Library: 'Library',
  Cookbooks: 'Cookbooks',
  MealPlan: 'Meal Plan',
  Settings: 'Settings',
};
