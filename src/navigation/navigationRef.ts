import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList } from './types';

/** Navigates from code that is outside every screen. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
