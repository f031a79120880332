import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Routes } from '../types/routes';

export function useLinks(
  _navigation: NavigationContainerRefWithCurrent<Routes>,
  _ready: boolean,
): void {}
