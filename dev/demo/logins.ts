export const DEMO_DOMAIN = 'bakery.example';
export const DEMO_PASSWORD = 'sourdough';
export const RECORDER_PIN = '1234';

export const loginOf = (firstName: string) => ({
  email: `${firstName.toLowerCase()}@${DEMO_DOMAIN}`,
  password: DEMO_PASSWORD,
});

/** One login for each role. */
export const DEMO_LOGINS = [
  { role: 'Owner', ...loginOf('Olivia') },
  { role: 'Employee', ...loginOf('Ana') },
  { role: 'Manages time', ...loginOf('Marcus') },
  { role: 'Manages schedule and leave', ...loginOf('Priya') },
];
