export {default as auth} from './auth.json';
export {default as common} from './common.json';
export {default as doses} from './doses.json';
export {default as facility} from './facility.json';
export {default as members} from './members.json';
export {default as outbox} from './outbox.json';
export {default as prescriptions} from './prescriptions.json';
export {default as residents} from './residents.json';
