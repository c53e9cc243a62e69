import WordFilter from 'badwords-ko';
import {foldText} from './text.js';

// The library matches inside words, and lists these although they are everyday words or
// parts of them (뚝배기, 오크통, 노무사, 앰프, 고르곤졸라), or friendly slang (존맛).
const HARMLESS = `
  뚝배기 오크 노무 앰 졸라 보라니 시녀 싸개 삐걱 후려 소추 도른 도라이 눈새 눈나 덬 ㅉ 🚬
  꼴랑 그나물에 이기야 뒤질 디질 뒤졌 절라 종나 조온 세키 정병 명존 은년 롬들 런년 개넷 스벌
  먹금 첫빠 퍄퍄 더럽네 쉰내 듣보 느그 별창 레친 풀발 닥전 닥후 쉬버 쉬이이 자살 쳐- ㅅㅋ
  존맛 존잘 존잼 존멋 존버 존귀 존웃 존좋 존똑 졸맛 졸멋 졸예 졸웃 졸잼 졸좋 쫀맛 쫀귀`;
const ENGLISH = ['fuck', 'bitch', 'asshole', 'nigger', 'faggot', 'whore'];
const LOOK_ALIKES = /시발점|시발역|시바 ?(?:견|이누)|십팔번|십팔 ?[세살년]/g;

const filter = new WordFilter({
  list: ENGLISH,
  exclude: HARMLESS.trim().split(/\s+/),
});

/**
 * A plain word list: it catches the obvious, and reports are there for the rest. Folding
 * rewrites lone consonants such as ㅆㅂ, so the text is also read as it was typed.
 */
export const soundsAbusive = text =>
  [text, foldText(text)].some(form =>
    filter.isProfane(form.replace(LOOK_ALIKES, ' ')),
  );
