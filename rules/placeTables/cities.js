// Written by a language model from memory. rules/places.js explains the rows.
export default {
  'incheon-yeonsu': [
    [
      '송도',
      'Songdo',
      37.39,
      126.64,
      '송도국제도시 센트럴파크 인천대입구역 센팍',
    ],
  ],
  'incheon-namdong': [
    ['구월동', 'Guwol', 37.45, 126.7, '인천터미널'],
    ['소래포구', 'Sorae', 37.4, 126.74, '소래'],
  ],
  'incheon-bupyeong': [
    ['부평역', 'Bupyeong Station', 37.49, 126.72, '평리단길'],
  ],
  'incheon-michuhol': [
    ['주안', 'Juan', 37.46, 126.68],
    ['인하대', 'Inha', 37.45, 126.66, '용현동'],
  ],
  'incheon-seo': [['청라', 'Cheongna', 37.53, 126.65, '청라국제도시']],
  'incheon-jemulpo': [
    ['개항로', 'Gaehang-ro', 37.47, 126.63, '동인천 신포동 차이나타운'],
    ['월미도', 'Wolmido', 37.47, 126.6],
  ],
  'incheon-yeongjong': [
    ['을왕리', 'Eurwangni', 37.45, 126.37, '왕산해변'],
    ['운서', 'Unseo', 37.49, 126.49, '영종도'],
  ],
  'incheon-gyeyang': [['계산동', 'Gyesan', 37.54, 126.73]],
  'incheon-ganghwa': [['동막해변', 'Dongmak', 37.59, 126.46, '화도면']],
  'busan-busanjin': [
    ['서면', 'Seomyeon', 35.16, 129.06, '부전동'],
    ['전포', 'Jeonpo', 35.15, 129.07, '전포카페거리 전리단길'],
  ],
  'busan-suyeong': [
    [
      '광안리',
      'Gwangalli',
      35.15,
      129.12,
      '광안동 민락동 남천동 광안대교 금련산 민락수변공원',
    ],
    ['망미', 'Mangmi', 35.17, 129.11, '망미단길'],
  ],
  'busan-haeundae': [
    [
      '해운대해변',
      'Haeundae Beach',
      35.16,
      129.16,
      '해리단길 구남로 해운대역 달맞이길 해운대',
    ],
    ['센텀시티', 'Centum City', 35.17, 129.13, '센텀 벡스코 Centum'],
    ['마린시티', 'Marine City', 35.16, 129.14, '동백섬'],
    ['송정', 'Songjeong', 35.18, 129.2, '송정해수욕장'],
  ],
  'busan-jung': [['남포', 'Nampo', 35.1, 129.03, '남포동 광복동 자갈치']],
  'busan-nam': [['경성대', 'Kyungsung', 35.14, 129.1, '부경대 대연동']],
  'busan-geumjeong': [
    ['부산대', 'Pusan National University', 35.23, 129.09, '장전동 PNU'],
  ],
  'busan-dongnae': [['온천장', 'Oncheonjang', 35.22, 129.08, '온천동']],
  'busan-yeonje': [['연산', 'Yeonsan', 35.19, 129.08, '연산동']],
  'busan-dong': [['부산역', 'Busan Station', 35.12, 129.04, '초량']],
  'busan-yeongdo': [
    ['흰여울', 'Huinnyeoul', 35.08, 129.05, '흰여울문화마을 영선동'],
  ],
  'busan-seo': [['송도해변', 'Songdo Beach', 35.08, 129.02, '암남동']],
  'busan-saha': [
    ['하단', 'Hadan', 35.11, 128.97, '동아대'],
    ['다대포', 'Dadaepo', 35.05, 128.97],
  ],
  'busan-sasang': [['사상역', 'Sasang Station', 35.16, 128.98, '괘법동']],
  'busan-buk': [['덕천', 'Deokcheon', 35.21, 129.01]],
  'busan-gijang': [['일광', 'Ilgwang', 35.26, 129.23]],
  'busan-gangseo': [['명지', 'Myeongji', 35.1, 128.92]],
  'daegu-jung': [
    ['동성로', 'Dongseongno', 35.87, 128.6, '반월당 삼덕동 교동 중앙로역'],
    ['김광석길', 'Kim Gwang-seok Street', 35.86, 128.61, '대봉동'],
  ],
  'daegu-suseong': [
    ['수성못', 'Suseongmot', 35.83, 128.62, '두산동 들안길'],
    ['범어', 'Beomeo', 35.86, 128.63],
  ],
  'daegu-dong': [['동대구', 'Dongdaegu', 35.88, 128.63]],
  'daegu-buk': [['경북대', 'Kyungpook', 35.89, 128.61, '산격동 복현동']],
  'daegu-nam': [['앞산', 'Apsan', 35.83, 128.58, '대명동 안지랑']],
  'daegu-dalseo': [
    ['상인동', 'Sangin', 35.82, 128.54],
    ['계명대', 'Keimyung', 35.85, 128.49, '성서'],
    ['두류', 'Duryu', 35.86, 128.56, '광장코아'],
  ],
  'gwangju-dong': [
    ['동명동', 'Dongmyeong', 35.15, 126.93, '동리단길 조선대'],
    ['충장로', 'Chungjang-ro', 35.15, 126.91, '금남로 문화전당'],
  ],
  'gwangju-seo': [['상무지구', 'Sangmu', 35.15, 126.85, '치평동 상무']],
  'gwangju-nam': [['양림동', 'Yangnim', 35.14, 126.91, '펭귄마을']],
  'gwangju-buk': [['전남대', 'Chonnam', 35.18, 126.91, '용봉동 전대후문']],
  'gwangju-gwangsan': [
    ['첨단', 'Cheomdan', 35.22, 126.84, '쌍암동'],
    ['수완', 'Suwan', 35.19, 126.82],
    ['광주송정', 'Gwangju Songjeong', 35.14, 126.79, '송정'],
  ],
  'daejeon-seo': [
    [
      '둔산',
      'Dunsan',
      36.35,
      127.38,
      '둔산동 대전시청 탄방동 정부청사역 타임월드',
    ],
    ['관저', 'Gwanjeo', 36.3, 127.34],
    ['갈마', 'Galma', 36.35, 127.37, '갈리단길'],
  ],
  'daejeon-yuseong': [
    ['봉명동', 'Bongmyeong', 36.35, 127.34, '유성온천'],
    ['궁동', 'Gungdong', 36.36, 127.35, '충남대 어은동 충대 카이스트 KAIST'],
    ['관평', 'Gwanpyeong', 36.42, 127.39],
  ],
  'daejeon-jung': [
    ['은행동', 'Eunhaeng', 36.33, 127.43, '대흥동 으능정이 중앙로역'],
  ],
  'daejeon-dong': [['소제동', 'Soje', 36.33, 127.44, '대전역']],
  'ulsan-nam': [
    ['삼산', 'Samsan', 35.54, 129.34, '삼산동 달동'],
    ['울산대', 'University of Ulsan', 35.54, 129.26, '무거동'],
  ],
  'ulsan-jung': [['성남동', 'Seongnam-dong', 35.55, 129.32]],
  'ulsan-dong': [['일산해변', 'Ilsan Beach', 35.5, 129.43, '대왕암']],
  'ulsan-ulju': [['간절곶', 'Ganjeolgot', 35.36, 129.36, '진하해변 서생면']],
  'sejong-sejong': [
    ['나성동', 'Naseong', 36.49, 127.26, '새롬동'],
    ['어진동', 'Eojin', 36.5, 127.26, '정부세종청사 도담동'],
    ['보람동', 'Boram', 36.48, 127.29],
    ['조치원', 'Jochiwon', 36.6, 127.3],
  ],
};
