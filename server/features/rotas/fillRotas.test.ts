import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createRota,
  createShift,
  getRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: 'Wendy' });
});

async function postRotaAction(
  weekStart: string,
  action: string,
  body?: object,
) {
  const { id } = await createRota(agency, { weekStart });
  return (await agency.admin.post(`/rotas/${id}/${action}`, body)).body;
}

describe('copying last week', () => {
  const copyToNextWeek = (body?: object) =>
    postRotaAction('2027-01-18', 'copy-last-week', body);

  test('it copies the shifts without their people', async () => {
    await createAcceptedAssignment(agency, worker, {
      headcount: 2,
      breakMinutes: 30,
      notes: 'Side door',
    });
    expect(await copyToNextWeek()).toMatchObject({
      shifts: [
        {
          start: '2027-01-19T09:00:00.000Z',
          headcount: 2,
          breakMinutes: 30,
          notes: 'Side door',
          assignments: [],
        },
      ],
      skipped: [],
    });
  });

  test('it keeps clock times across a clock change', async () => {
    await createShift(agency, { start: '2027-10-25T08:00:00Z' });
    expect(
      (await postRotaAction('2027-11-01', 'copy-last-week')).shifts[0].start,
    ).toBe('2027-11-01T09:00:00.000Z');
  });

  test('it skips a cancelled shift', async () => {
    await agency.admin.post(`/shifts/${(await createShift(agency)).id}/cancel`);
    expect(await copyToNextWeek()).toMatchObject({
      shifts: [],
      skipped: [
        {
          code: 'cancelled',
          label: 'Carer at Elm House, Tue 19 Jan, 09:00–17:00',
        },
      ],
    });
  });

  test('it skips a shift that a clock change stretches past 24 hours', async () => {
    await createShift(agency, {
      start: '2027-10-23T07:00:00Z',
      end: '2027-10-24T07:00:00Z',
    });
    expect(await postRotaAction('2027-10-25', 'copy-last-week')).toMatchObject({
      shifts: [],
      skipped: [{ code: 'clock_change' }],
    });
  });

  test('two identical shifts are each copied once, even by simultaneous requests', async () => {
    await createShift(agency);
    await createShift(agency);
    const { id } = await createRota(agency, { weekStart: '2027-01-18' });
    await Promise.all([copyToNextWeek(), copyToNextWeek()]);
    expect((await getRota(agency, id)).shifts).toHaveLength(2);
  });

  test('it brings the people who are still eligible, and reports the others', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker, {
      headcount: 2,
    });
    const formerCarer = await agency.addMember();
    await assignMember(agency, shift, formerCarer);
    await agency.admin.patch(`/members/${formerCarer.id}`, { jobIds: [] });
    expect(await copyToNextWeek({ withPeople: true })).toMatchObject({
      shifts: [{ assignments: [{ memberId: worker.id, status: 'draft' }] }],
      skipped: [{ code: 'not_eligible', memberId: formerCarer.id }],
    });
  });

  test('copied assignments count together toward a weekly cap', async () => {
    await createOfferedAssignment(agency, worker);
    await createOfferedAssignment(agency, worker, {
      start: '2027-01-13T09:00:00Z',
    });
    await agency.admin.patch(`/members/${worker.id}`, { maxWeeklyHours: 10 });
    expect((await copyToNextWeek({ withPeople: true })).shifts).toMatchObject([
      { assignments: [{ status: 'draft' }] },
      { assignments: [] },
    ]);
  });
});

describe('applying a template', () => {
  async function applySlots(slots: object[], weekStart = '2027-01-11') {
    const { body: template } = await agency.admin.post('/templates', {
      locationId: agency.locationId,
      name: 'Nights',
      slots: slots.map((slot) => ({
        weekday: 7,
        start: '20:00',
        end: '08:00',
        jobId: agency.jobId,
        headcount: 1,
        ...slot,
      })),
    });
    return postRotaAction(weekStart, 'apply-template', {
      templateId: template.id,
    });
  }

  test('a Sunday night belongs to its Sunday', async () => {
    expect((await applySlots([{}], '2028-02-28')).shifts).toMatchObject([
      { date: '2028-03-05', end: '2028-03-06T08:00:00.000Z' },
    ]);
  });

  test('it skips a shift that is already there', async () => {
    await applySlots([{}]);
    expect(await applySlots([{}])).toMatchObject({
      createdShiftIds: [],
      skipped: [{ code: 'already_there' }],
    });
  });

  test('it skips a job with no rate and adds the rest', async () => {
    const { id: jobId } = await createJob(agency);
    expect(await applySlots([{ jobId }, {}])).toMatchObject({
      shifts: [{ jobName: 'Carer' }],
      skipped: [{ detail: 'Job has no pay rate' }],
    });
  });

  test('it adds nothing if the rota would pass 2,000 shifts', async () => {
    const { rotaId } = await createShift(agency);
    expect((await applySlots(Array(2000).fill({}))).code).toBe('rota_full');
    expect((await getRota(agency, rotaId)).shifts).toHaveLength(1);
  });

  test("another location's template is rejected", async () => {
    const { body: template } = await agency.admin.post('/templates', {
      locationId: (await createLocation(agency)).id,
      name: 'Days',
    });
    expect(
      (
        await postRotaAction('2027-01-11', 'apply-template', {
          templateId: template.id,
        })
      ).detail,
    ).toBe('This template is for Oak Lodge.');
  });

  test('a saved week gives the same clock times in summer', async () => {
    await createShift(agency, { headcount: 3, breakMinutes: 20 });
    const template = await postRotaAction('2027-01-11', 'save-as-template', {
      name: 'Standard',
    });
    expect(
      (
        await postRotaAction('2027-07-05', 'apply-template', {
          templateId: template.id,
        })
      ).shifts,
    ).toMatchObject([
      { start: '2027-07-06T08:00:00.000Z', headcount: 3, breakMinutes: 20 },
    ]);
  });
});

describe('adding several shifts', () => {
  function addOnDates(dates: string[]) {
    const shifts = dates.map((date) => ({
      jobId: agency.jobId,
      headcount: 1,
      start: `${date}T09:00:00Z`,
      end: `${date}T17:00:00Z`,
    }));
    return postRotaAction('2027-01-11', 'add-shifts', { shifts });
  }

  test('it adds every day', async () => {
    expect(
      (await addOnDates(['2027-01-11', '2027-01-17'])).shifts,
    ).toMatchObject([{ date: '2027-01-11' }, { date: '2027-01-17' }]);
  });

  test('it adds none if one is invalid', async () => {
    expect((await addOnDates(['2027-01-17', '2027-01-18'])).status).toBe(400);
    expect(
      (await getRota(agency, (await createRota(agency)).id)).shifts,
    ).toEqual([]);
  });
});
