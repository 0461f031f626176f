import { Platform } from 'react-native';

/** `isSetUp` is an account in Apple Mail, or on Android any mail app. `outcome` is what the user does with the mail. */
export const mailApp = {};
export const resetMailApp = () => Object.assign(mailApp, { isSetUp: true, outcome: 'sent' });
resetMailApp();

export const isAvailableAsync = jest.fn(async () => mailApp.isSetUp);

/** iOS checks first, and Android fails on its empty list of mail apps. Android says "sent" whatever happened. */
export const composeAsync = jest.fn(async () => {
  if (!mailApp.isSetUp) throw new Error('Mail services are not available');
  return { status: Platform.OS === 'ios' ? mailApp.outcome : 'sent' };
});
