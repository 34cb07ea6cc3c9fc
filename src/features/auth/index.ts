export { AccountHost } from './account-host';
export { CodeCells, CodeField } from './code-field';
export { displayNameSchema, useSaveDisplayName } from './display-name';
export { savePendingInvite } from './pending-invite';
export { SignInAgainScreen } from './sign-in-again-screen';
export { StepScreen } from './step-screen';
export { useIsSignedIn } from './use-is-signed-in';
export { PASSKEYS_QUERY_KEY, useRegisterPasskey } from './use-passkeys';
export { WelcomeScreen } from './welcome-screen';
