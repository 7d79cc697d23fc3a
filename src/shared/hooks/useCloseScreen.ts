import {CommonActions, type NavigationAction, useNavigation} from '@react-navigation/native';

const CLOSE_PAYLOAD = {isTaskDone: true};

/** Distinguishes the action of useCloseScreen from the user's own Back. */
export const isCloseAction = (action: NavigationAction): boolean =>
  action.payload === CLOSE_PAYLOAD;

/**
 * Returns a function that removes this screen once its task is done. After a slow save, `goBack`
 * would instead remove whichever screen is on top by then.
 */
export const useCloseScreen = (): (() => void) => {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(state => ({
      ...CommonActions.goBack(),
      target: state.key,
      payload: CLOSE_PAYLOAD,
    }));
};
