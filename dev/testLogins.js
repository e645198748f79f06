const password = 'plateline-dev';

export const NEW_LOGIN = { email: 'new@plateline.test', password };
export const DEMO_LOGIN = { email: 'demo@plateline.test', password };
