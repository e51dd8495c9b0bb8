import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from 'src/types/routes';

/** For navigating from outside a screen, such as a tapped notification. */
export const navigationHandle = createNavigationContainerRef<RouteParams>();
