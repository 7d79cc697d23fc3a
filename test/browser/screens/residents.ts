const CARE_TEAM = ['nurse', 'admin', 'doctor', 'care'];

export const RESIDENT_SCREENS = [
  {name: 'residents', roles: CARE_TEAM, path: '/residents'},
  {name: 'residents', roles: ['general'], path: '/residents'},
  {name: 'addResident', roles: ['admin'], path: '/add-resident'},
  {name: 'profile', roles: CARE_TEAM, path: home => `/residents/${home.residentIds.fatima}`},
];
