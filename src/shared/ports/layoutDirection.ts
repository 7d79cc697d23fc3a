import type {ComponentType, ReactNode} from 'react';

export type Direction = 'ltr' | 'rtl';

export type DirectionViewProps = {direction: Direction; children: ReactNode};

export type LayoutDirection = {
  /** Sets the direction of everything that the platform draws itself. */
  applyDirection: (direction: Direction, language: string) => void;
  /** Fills its parent and lays its children out in `direction` at once. */
  DirectionView: ComponentType<DirectionViewProps>;
};
