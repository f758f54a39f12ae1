import { AcceptInviteScreen } from './AcceptInviteScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

/** Registered both signed out and signed in. */
export const acceptInviteRoute = { name: 'AcceptInvite', component: AcceptInviteScreen };

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'RequestCode', component: RequestCodeScreen },
  { name: 'VerifyCode', component: VerifyCodeScreen },
  acceptInviteRoute,
];
