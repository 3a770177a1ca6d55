import { entryOf, type DiaryEntry } from '@shared/pay/diary/entry';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { dayIn, shiftDay, wallClockIn } from '@shared/time';
import { shiftsOn } from '@shared/work/assignments/agenda';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { shiftsOverlap, startOf } from '@shared/work/shifts/hours';
import { useDrafts, withDrafts } from '../../../data/diaryDrafts';
import { usePages, type PagedRead } from '../../../hooks';
import { useAgenda } from '../../work/shifts/useAgenda';

/** Friday's shift can still be confirmed on Monday. */
const DAYS_TO_CONFIRM = 3;

interface Diary {
  read: PagedRead<DiaryEntry>;
  /** With the drafts, latest first. */
  entries: DiaryEntry[];
  /** The planned shifts that have begun lately and are not noted, latest first. */
  toConfirm: DiaryEntry[];
}

export function useDiary(): Diary {
  const read = usePages(diaryRoutes.list, {});
  const entries = withDrafts(read.data ?? [], useDrafts());
  // For the agenda to know of an assignment that has just ended.
  usePages(assignmentRoutes.list, {});
  const agenda = useAgenda();
  const { timeZone, now } = agenda;
  const today = dayIn(timeZone, now);

  const unnoted = shiftsOn(agenda, { from: shiftDay(today, -DAYS_TO_CONFIRM), to: today })
    .filter((shift) => startOf(shift) <= wallClockIn(timeZone, now))
    .filter((shift) => !entries.some((noted) => shiftsOverlap(noted, shift)))
    .map((shift) => entryOf(shift.date, { ...shift, timeZone }))
    .filter(({ minutes }) => minutes > 0);

  // Until the diary has been read, a planned shift could replace the hours really noted.
  return { read, entries, toConfirm: read.data ? unnoted.reverse() : [] };
}
