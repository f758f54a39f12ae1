import { SignInScreen } from './SignInScreen';

export const authRoutes = [{ name: 'SignIn', component: SignInScreen }];
