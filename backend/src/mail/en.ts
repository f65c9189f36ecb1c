import { CODE_MINUTES, INVITATION_DAYS } from '../../../domain/account-input';
import type { Letters } from './letters';

const roles = {
  manager: 'a manager',
  consultant: 'a consultant',
  precision: 'a precision specialist',
  grower: 'a grower',
  staff: 'staff',
};

const aboutCode = `It works once, for ${CODE_MINUTES} minutes, on the device that asked for it. Give it to nobody.`;
const notYou = 'If this was not you, there is nothing to do.';

export const en: Letters = {
  signUp: (code) => ({
    subject: 'Confirm your email for Fieldfare',
    body: `Enter this code to create your account:\n\n${code}\n\n${aboutCode}\n\n${notYou}`,
  }),
  reset: (code) => ({
    subject: 'Reset your Fieldfare password',
    body: `Enter this code to set a new password:\n\n${code}\n\n${aboutCode}\n\n${notYou}`,
  }),
  alreadyRegistered: {
    subject: 'You already have a Fieldfare account',
    body: `Someone asked to create an account for this address, which already has one. Sign in, or choose "Forgot your password?" on the sign-in screen.\n\n${notYou}`,
  },
  notRegistered: {
    subject: 'No Fieldfare account uses this address',
    body: `Someone asked to reset a password for this address, which has no account. Try your other addresses, or choose "Create an account" on the sign-in screen.\n\n${notYou}`,
  },
  passwordChanged: {
    subject: 'Your Fieldfare password was changed',
    body: 'Your password was changed, and your other devices were signed out.\n\nIf this was not you, choose "Forgot your password?" on the sign-in screen now.',
  },
  invitation({ kind, name, role, inviterName, email }, link) {
    const offers = {
      farm: `${inviterName} has invited you to the farm ${name} as ${role && roles[role]}.`,
      handOver: `${inviterName} has set up the farm ${name} for you. You become its manager, and they stay on as its consultant.`,
      organisation: `${inviterName} has invited you to ${name}, to share products and templates with your colleagues.`,
    };
    return {
      subject: `${inviterName} invited you to ${name} on Fieldfare`,
      body: `${offers[kind]}\n\nAccept here:\n${link}\n\nOr open the Fieldfare app, and sign in or create an account with ${email}. The invitation waits there for ${INVITATION_DAYS} days.`,
    };
  },
};
