import {useState} from 'react';
import {SignUp} from '../../navigation/afterWelcome';
import useLinkedEvent from './useLinkedEvent';
import Welcome from './Welcome';

// Outside the navigator, so that the address or link which led here is still there afterwards.
export default function SignIn() {
  const [signupToken, setSignupToken] = useState(null);
  const event = useLinkedEvent();
  return signupToken ? (
    <SignUp
      event={event}
      signupToken={signupToken}
      onLeave={() => setSignupToken(null)}
    />
  ) : (
    <Welcome event={event} onNewPerson={setSignupToken} />
  );
}
