import type {ComponentType} from 'react';

import type {Right} from '../../../domain/access/rights';
import type {AppRoutes, AppScreenProps} from '../../features/navigation/routes';

/** Gives each route of an area its screen, its link path and the right that opens it. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof AppRoutes]: {
    component: ComponentType<AppScreenProps<Name>>;
    path: string;
    right: Right;
  };
};
