/** Listed names that a headline more often uses as an ordinary word, a place or someone's name. */
export const EVERYDAY_NAMES: ReadonlySet<string> = new Set(
  `대상 태양 레이 신원 채비 상보 메카로 남성 전방 동방 동서 동양 선진 신흥 우성 대원 대교 대덕 대동 보령 서산 서남
   진도 진영 한창 조비 삼일 삼영 유신 국전 원준 세중 노을 레몬 배럴 나노 캐리 핑거 카스 코디 러셀 로젠 알트 하츠
   흥국 상상인 사람인 우리로 나무가 정다운 유니온 유니크 프리티 오로라 제우스 머큐리 이지스 이글루 아크릴 케이프
   스피어 포톤 자비스 덱스터 손오공 삼천리 아이엠 디바이스 NEW CS DB TP SG EG KD 3S`.split(/\s+/),
);
