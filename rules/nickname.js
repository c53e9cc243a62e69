import {soundsAbusive} from './abuse.js';
import {hidesCharacters, lettersAndDigits} from './text.js';

// Whole words only in English, so that "badminton" stays free.
const RESERVED =
  /운영자|운영팀|운영진|관리자|고객센터|오프라인파티|탈퇴한?(사용자|회원)|삭제된(사용자|회원)|deleteduser|offlineparty|^(admin|administrator|moderator|operator|official|staff|system|support|호스트|스태프)\d*$/;

/** The code for why a nickname of the right length cannot be used, or null. */
export function nicknameProblem(nickname) {
  if (hidesCharacters(nickname)) {
    return 'nickname_invisible';
  }
  const letters = lettersAndDigits(nickname);
  if ([nickname, letters].some(soundsAbusive)) {
    return 'nickname_abusive';
  }
  return RESERVED.test(letters) ? 'nickname_reserved' : null;
}
