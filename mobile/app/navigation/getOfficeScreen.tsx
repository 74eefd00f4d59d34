import type { ComponentType } from 'react';
import * as officeScreens from './officeScreens';

export type OfficeScreenName = keyof typeof officeScreens;

/** A phone's bundle holds every screen. The browser version downloads these on demand. */
export function getOfficeScreen(name: OfficeScreenName): ComponentType {
  return officeScreens[name];
}
