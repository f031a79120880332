// The stack's screens and their parameters.
import type { StackScreenProps } from '@react-navigation/stack';
import type { Shelf } from './model';

export type Routes = {
  Home: undefined;
  Cabinets: undefined;
  Review: undefined;
  Settings: undefined;
  /** Without `ideaId` it starts a new idea. */
  Editor: { ideaId?: string; cabinetId?: string; listen?: boolean } | undefined;
  Shelf: { shelf: Shelf };
  /** Without `cabinetId` it makes a cabinet, and files the open idea `forIdeaId` in it. */
  CabinetForm: { cabinetId?: string; forIdeaId?: string } | undefined;
  Search: undefined;
  Export: { ideaId: string };
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
