import type {Role} from '../../domain/access/rights';

/** The password of every demo and test account. */
export const DEMO_PASSWORD = 'lilac-demo-2027';

export const DEMO_LOGINS: Record<Role, {email: string; displayName: string}> = {
  admin: {email: 'admin@cedar.example', displayName: 'Hélène Marchand'},
  doctor: {email: 'doctor@cedar.example', displayName: 'Dr Samir Khoury'},
  nurse: {email: 'nurse@cedar.example', displayName: 'Amina Diallo'},
  care: {email: 'care@cedar.example', displayName: 'Tomás Ferreira'},
  general: {email: 'general@cedar.example', displayName: 'Lucie Perrin'},
  family: {email: 'family@cedar.example', displayName: 'Karim Benaïssa'},
};

export const SECOND_NURSE_LOGIN = {email: 'nurse2@cedar.example', displayName: 'Claire Moreau'};
