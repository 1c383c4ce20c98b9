import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Navigates from code that is mounted outside the navigator. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
