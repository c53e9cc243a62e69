import assert from 'node:assert/strict';
import {test} from 'node:test';
import {soundsAbusive} from './abuse.js';
import {nicknameProblem} from './nickname.js';

test('plain abuse is noticed, however it is pasted', () => {
  const abuse = [
    '야 이 병신아',
    'ㅆㅂ',
    '씨\u200b발',
    '개새끼'.normalize('NFD'),
    'ＦＵＣＫ you',
  ];
  assert.deepEqual(
    abuse.filter(text => !soundsAbusive(text)),
    [],
  );
});

test('what people ordinarily write about a night out is left alone', () => {
  const ordinary = [
    '고르곤졸라 피자랑 뚝배기 계란찜 존맛이에요',
    '오크통 옆 앰프 앞에서 만나요',
    '좋은 인연의 시발점이 됐어요',
    '7시 발표라서 조금 늦어요',
    '노무사로 일하고 시바 견을 키워요',
    '제 십팔번은 발라드예요',
  ];
  assert.deepEqual(ordinary.filter(soundsAbusive), []);
});

test('a nickname cannot hide a word behind spaces or marks', () => {
  assert.deepEqual(['병 신', '씨_발', '봄날', '보라니'].map(nicknameProblem), [
    'nickname_abusive',
    'nickname_abusive',
    null,
    null,
  ]);
});
