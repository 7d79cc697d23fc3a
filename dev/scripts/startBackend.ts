import {startBackend} from '../backend/emulators';
import {getOrigin} from '../backend/environment';

startBackend({isWatching: true}).then(() => {
  console.log(
    `All emulators ready. Auth ${getOrigin('auth')}, Firestore ${getOrigin('firestore')}, Functions ${getOrigin('functions')}`,
  );
});
