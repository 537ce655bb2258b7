import { STARTER_LISTING } from '@/domain/listing';

import { ISSUES } from './issues';
import { trait } from '../model/noise';

/** Each of these names means "sample" or "made up". */
export const OUTLETS = ['샘플경제', '예시일보', '가상통신', '모의뉴스', '견본신문', '본보기데일리'];

/** A preferred share's code does not end in 0, and no headline names one. */
const COMPANIES = STARTER_LISTING.slice(0, 100).flatMap(({ code, name }) => (code.endsWith('0') ? name : []));
const WHENS = '연내 내달 내년 하반기 상반기 연말 내후년 조만간'.split(' ');
const KINDS = 'AI 친환경 로봇 디지털 스마트 차세대 자동화 에너지 보안 클라우드 소재 모빌리티'.split(' ');
const PLACES = '북미 유럽 동남아 중동 일본 인도 호주 중남미 부산 판교 울산 대전 광주 송도'.split(' ');
const THINGS = '연구소 물류센터 합작법인 데이터센터 체험관 교육센터 판매망 협력망 사무소 실증단지'.split(' ');
const ACTIONS = '신설 확대 검토 추진 개편 본격화 재정비 공개'.split(' ');
const AIMS = '성장동력 인재 고객 기술 점유율 경쟁력 수익원 파트너 브랜드 공급망'.split(' ');
const ENDINGS = ['확보', '키운다', '잡는다', '강화', '노린다', '넓힌다', '승부수', '다진다'];
const SYLLABLES = [...'가나다라마바사아자카타파하노도로모보소오코토포루누무비시미니리티피레네메베세온린솔빛람'];

/** How many outlets cover each company story, in turn. */
const COVERAGE = [1, 1, 1, 2, 1, 1, 1, 1, 3, 1];

export type SampleHeadline = { outlet: number; title: string };

/** A day's headlines in order: the written issues, spread evenly among generated company stories. */
export function sampleDay(size: number): SampleHeadline[] {
  const day: SampleHeadline[] = [];
  for (let story = 0, issue = 0; day.length < size; story++) {
    const written = issue / ISSUES.length <= day.length / size ? ISSUES[issue++] : undefined;
    const titles = written ?? companyStory(story, subjectOf(story, size));
    day.push(...titles.map((title, take) => ({ outlet: (story + take) % OUTLETS.length, title })));
  }
  return day.slice(0, size);
}

/** On a large day most are made-up firms, since one company's many stories in these few words would read as one. */
function subjectOf(story: number, size: number): string {
  const listed = COMPANIES[story / Math.ceil(size / COMPANIES.length / 1.5)];
  return (
    listed ??
    [0, 1, 2, 3, 4].map((place) => SYLLABLES[Math.floor(trait(`${place}firm${story}`, 0, SYLLABLES.length))]).join('')
  );
}

function companyStory(story: number, company: string): string[] {
  const pick = (words: string[], step = 0) =>
    words[Math.floor(trait(`${story}${words[0]}`, 0, words.length) + step) % words.length];
  const event = [WHENS, PLACES, KINDS, THINGS, ACTIONS].map((words) => pick(words)).join(' ');
  return Array.from({ length: COVERAGE[story % COVERAGE.length] ?? 1 }, (_, take) => {
    const aim = `${pick(AIMS)} ${pick(ENDINGS, take)}`;
    return (story + take) % 3 === 0 ? `"${aim}"…${company}, ${event}` : `${company}, ${event}…${aim}`;
  });
}
