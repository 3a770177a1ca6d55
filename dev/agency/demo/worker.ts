import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { clockText } from '@shared/work/shifts/clock';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { minutesWorth } from '@shared/pay/savings/movement';
import { daysFromTo, mondayOf, monthOf, shiftDay, type Day, type DayRange } from '@shared/time';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { sendPayslip } from '../papers';
import { payDayOf, payFor, sendSalary } from '../payroll';
import { proposalAt, SITES } from '../sites';
import { workedIn, type Posting } from './career';
import { workerContacts } from './contacts';
import { sendDocument } from './documents';
import { postingStory } from './posting';
import { askLeave } from './requests';
import type { Employee, Story } from './story';

export const KARIM = {
  firstName: 'Karim',
  lastName: 'Benali',
  phone: '06 39 98 12 54',
  city: 'Vénissieux',
  lat: 45.697,
  lng: 4.886,
};

/** A forklift driver who has gone from one assignment to the next. */
export function workerStory(story: Story, karim: Employee, career: Posting[]): void {
  const firstDay = career[0]!.from;
  for (const posting of career) {
    postingStory(story, karim, posting);
    if (posting.rank === 0) keepDiary(story, karim, posting);
    if (posting.rank > 1) moveSavings(story, karim, posting);
  }
  payMonths(story, karim, firstDay, career.find(({ rank }) => rank === 1)!.from);
  fillFile(story, karim, shiftDay(firstDay, -7));
  planAhead(story, karim);
  workerContacts(story, karim);
}

/** On one day of last week, it has an hour and a half more than the statement. */
function keepDiary({ today, on }: Story, karim: Employee, posting: Posting): void {
  for (const weeksAgo of [2, 1, 0]) {
    const days = workedIn(posting, shiftDay(mondayOf(today), -7 * weeksAgo), today).filter(
      ({ minutes }) => minutes > 0,
    );
    for (const [index, { date, minutes }] of days.entries()) {
      const noted = minutes + (weeksAgo === 1 && index === 2 ? 90 : 0);
      const body = { start: '06:00', end: clockText(6 * 60 + noted + 30), breakMinutes: 30 };
      on(date, '16:45', () => karim.call(diaryRoutes.put, { params: { date }, body }));
    }
  }
}

/** The agency tops a saved allowance up by 5%, and a month later Karim takes some of it out. */
function moveSavings({ agency, on }: Story, karim: Employee, posting: Posting): void {
  function move(date: Day, label: string, centsOf: (savedCents: number) => number): void {
    on(date, '09:00', async () => {
      const saved = karim.books.allowances.find(
        ({ choice, decidedAt }) => choice === 'savings' && decidedAt?.startsWith(posting.to),
      );
      if (!saved) return;
      const amountCents = centsOf(saved.amountCents);
      const minutes = minutesWorth(amountCents, posting.hourlyRateCents);
      await agency.call(agencySavingsRoutes.put, {
        params: { workerRef: karim.record.workerRef, ref: `CET-${date}` },
        body: { date, label, minutes, amountCents },
      });
    });
  }
  move(shiftDay(posting.to, 3), 'Abondement de l’agence', (cents) => Math.round(cents * 0.05));
  move(shiftDay(posting.to, 32), 'Retrait à votre demande', () => -100_00);
}

/** Every salary is right but one, which forgets the night hours of the week of `forgotten`. */
function payMonths(
  { agency, today, on }: Story,
  { record, books }: Employee,
  since: Day,
  forgotten: Day,
): void {
  for (const period of new Set(daysFromTo(since, today).map(monthOf))) {
    on(shiftDay(payDayOf(period), -1), '18:00', async () => {
      const statements = books.statements.map((week) =>
        week.weekStart === forgotten && monthOf(forgotten) === period
          ? { ...week, days: week.days.map((day) => ({ ...day, nightMinutes: 0 })) }
          : week,
      );
      const pay = payFor({ ...books, statements }, period);
      await sendPayslip(agency, record, pay, `B-${period}`);
      await sendSalary(agency, record, pay);
    });
  }
}

function fillFile(story: Story, karim: Employee, joinedOn: Day): void {
  const { today, on } = story;
  const lately = shiftDay(today, -75);
  sendDocument(story, karim, joinedOn, { type: 'identity', expiresOn: shiftDay(today, 1300) });
  sendDocument(story, karim, joinedOn, { type: 'bank' });
  sendDocument(story, karim, joinedOn, { type: 'healthCard' });
  sendDocument(story, karim, lately, { type: 'address' });
  sendDocument(story, karim, lately, { type: 'medicalCheck', expiresOn: shiftDay(lately, 730) });
  sendDocument(story, karim, lately, {
    type: 'certificate',
    label: 'CACES R489 catégorie 3',
    expiresOn: shiftDay(today, 900),
  });

  on(shiftDay(today, -15), '20:30', async () => {
    if ((await karim.call(cvRoutes.list)).items.length > 0) return;
    await karim.call(cvBuilderRoutes.build, {
      body: {
        ...(await karim.call(cvBuilderRoutes.draft)),
        headline: 'Cariste et préparateur de commandes',
        education: 'Bac professionnel Logistique',
        skills: 'Chariot frontal et transpalette électrique\nCommande vocale et scanner',
      },
    });
  });
}

/** What the coming weeks hold, around the next assignment. */
function planAhead(story: Story, karim: Employee): void {
  const { agency, today, on } = story;
  const yesterday = shiftDay(today, -1);
  const fromMonday = (first: number, last: number): DayRange => ({
    from: shiftDay(mondayOf(today), first),
    to: shiftDay(mondayOf(today), last),
  });

  askLeave(story, karim, shiftDay(today, -9), { type: 'other', ...fromMonday(9, 9) });
  askLeave(story, karim, yesterday, { type: 'paid', ...fromMonday(24, 25) });
  for (const body of [
    { kind: 'unavailable', ...fromMonday(12, 13) },
    { kind: 'available', ...fromMonday(42, 60) },
    { kind: 'unavailable', ...fromMonday(63, 69) },
  ] as const) {
    on(shiftDay(today, -5), '21:00', () => karim.call(availabilityRoutes.add, { body }));
  }
  on(yesterday, '17:15', () =>
    agency.call(agencyProposalRoutes.put, {
      params: { workerRef: karim.record.workerRef, ref: `P-${fromMonday(42, 60).from}` },
      body: proposalAt(SITES[0], fromMonday(42, 60), shiftDay(today, 2)),
    }),
  );
}
