export const SERVER_INFO = {
  name: 'plateline',
  title: 'Plateline',
  version: '1.0.0',
  description: "The user's journal of food, training and body weight.",
};
