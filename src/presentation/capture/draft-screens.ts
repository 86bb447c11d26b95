import type { RootStackParamList } from '@presentation/navigation/routes';
import { StackActions, type NavigationContainerRef } from '@react-navigation/native';

export type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** These screens work on the one draft, so the stack never holds a second set of them. */
const DRAFT_ROUTE_NAMES: readonly string[] = [
  'RecipeEditor',
  'PhotoImport',
  'Camera',
] satisfies (keyof RootStackParamList)[];

/** Returns `routes` without the lowest draft screen and every screen above it. */
export function removeDraftRoutes<Route extends { name: string }>(routes: readonly Route[]): Route[] {
  const firstIndex = routes.findIndex((route) => DRAFT_ROUTE_NAMES.includes(route.name));
  return routes.slice(0, firstIndex === -1 ? undefined : firstIndex);
}

export function countDraftScreens(navigation: RootNavigation): number {
  const routes = navigation.getRootState()?.routes ?? [];
  return routes.length - removeDraftRoutes(routes).length;
}

export function closeDraftScreens(navigation: RootNavigation): void {
  const screenCount = countDraftScreens(navigation);
  if (screenCount > 0) navigation.dispatch(StackActions.pop(screenCount));
}
