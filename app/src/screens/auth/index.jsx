import {useState} from 'react';
import SignUp from './SignUp';
import Welcome from './Welcome';

// Outside the navigator, so that the address or link which led here is still there afterwards.
export default function SignIn() {
  const [signupToken, setSignupToken] = useState(null);
  return signupToken ? (
    <SignUp signupToken={signupToken} onLeave={() => setSignupToken(null)} />
  ) : (
    <Welcome onNewPerson={setSignupToken} />
  );
}
