import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface ScreenDefinition {
  /** A function, so that Metro's inline requires load the screen's modules when it first opens. */
  getComponent: () => ComponentType<never>;
  /** The screen's deep link, after `shelfhop://`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export type ScreenGroup<ParamList> = Partial<Record<keyof ParamList, ScreenDefinition>>;

/** Slides up like a modal. A native modal presentation would cover the app's sheets and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
