import type { input as english } from '../en/input';
import type { Korean } from '../translation';

export const input: Korean<typeof english> = {
  tooLong: '{{max}}자까지 입력할 수 있습니다. 지금은 {{length}}자입니다.',
  labelLikeNumber: '숫자, 부호, 수 단위는 넣을 수 없습니다.',
  aboveZero: '0보다 큰 금액을 입력하세요.',
  aboveAppraisal: '감정가보다 클 수 없습니다.',
  range: '{{min}}~{{max}} 사이로 입력하세요.',
  whole: '정수로 입력하세요.',
  fewer: '하나 줄이기',
  more: '하나 늘리기',
  datePlaceholder: 'YYYY-MM-DD',
  amount: {
    empty: '금액을 입력하세요.',
    negative: '음수는 입력할 수 없습니다.',
    fraction: '소수점 없이 입력하세요.',
    separator: '점이나 쉼표가 소수점인지 천 단위인지 알 수 없습니다. 숫자만 입력하세요.',
    missingUnit: '끝자리의 단위가 분명하지 않습니다. 3억 5,000만처럼 입력하세요.',
    several: '금액이 둘 이상입니다. 하나만 입력하세요.',
    tooLarge: '10조까지 입력할 수 있습니다.',
    unreadable: '금액을 읽을 수 없습니다. 350,000,000이나 3억 5,000만처럼 입력하세요.',
  },
  decimal: {
    empty: '숫자를 입력하세요.',
    unreadable: '숫자를 읽을 수 없습니다. 4.5처럼 입력하세요.',
    ambiguous: '쉼표가 소수점인지 천 단위인지 알 수 없습니다. 점을 쓰세요.',
    tooPrecise: '소수 넷째 자리까지 입력하세요.',
  },
  date: {
    empty: '날짜를 입력하세요.',
    yearFirst: '순서가 분명하지 않습니다. 2027-01-15처럼 네 자리 연도부터 입력하세요.',
    yearRange: '연도는 1900~2099 사이여야 합니다.',
    incomplete: '2027-01-15처럼 여덟 자리를 모두 입력하세요.',
    noSuchDay: '없는 날짜입니다.',
    noSuchTime: '14:00처럼 24시간제로 입력하세요.',
    several: '기간이 아닌 날짜 하나를 입력하세요.',
    unreadable: '날짜를 읽을 수 없습니다. 2027-01-15처럼 입력하세요.',
  },
};
