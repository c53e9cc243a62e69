import {randomUUID} from 'expo-crypto';
import {send} from '../../services/connection/http';
import {sendAuth} from '../../services/signIn/session';
import {signIn} from '../../store/account';

/** Signs in, or resolves the token with which a new person may sign up. */
export async function signInWith(idToken) {
  const reply = await sendAuth('/auth/google', {idToken});
  if (reply.status === 'needs_signup') return reply.signupToken;
  await signIn(reply);
}

export const signUp = async form =>
  signIn(await sendAuth('/auth/signup', form));

export async function demoIdToken(subject = `visitor-${randomUUID()}`) {
  return (await send({method: 'POST', url: '/demo/id-token', data: {subject}}))
    .idToken;
}
