import { labelsOf, withoutLabels } from './titles';

/** The desks' own labels for notices, as in [부고], [오늘의 인사], [포토뉴스] and [오늘의 주요일정]. */
const NOTICE_LABEL =
  /(^|[ ·])(부고|부음|인사|동정|화촉|표|사진|게시판|알림|사고|社告)(종합)?($|[ ·])|^(포토|그래픽)(뉴스)?( |$)|(포토|그래픽|일정|운세|헤드라인|경제지표|시세표?|(정정|반론)보도)$/;

/** How an obituary or a caption ends. */
const NOTICE_END = /(부친|모친|빙부|빙모|장인|장모|시부|시모|조부|조모| 부인|남편|본인)상$|\(포토\)$/;

/** A daily table or schedule is titled by its date: alone, or in brackets after a word or three. */
const DATED_TABLE = /^(\d{4}년 ?)?\d+월 ?\d+일자?$|^[가-힣 ]{2,12}\(\d+월 ?\d+일[^)]*\)$/;

/** Whether a title is a routine notice: an obituary, an appointment, a table, a schedule or a photo caption. */
export function isFiller(written: string): boolean {
  const title = written.normalize('NFKC');
  const text = withoutLabels(title);
  return (
    labelsOf(title).some((label) => NOTICE_LABEL.test(label)) ||
    text === '' ||
    NOTICE_END.test(text) ||
    DATED_TABLE.test(text)
  );
}
